import { createErrorResponse } from './http';

function createFieldError(code, fieldName, message) {
  return createErrorResponse(422, code, message, { fields: { [fieldName]: message } });
}

/** `accounts` holds `{email, password, staffId, isUnverified}`, and is shared with the sign-in. */
export function createAccountRoutes({ database, accounts, mailedCode, revokeStaffTokens }) {
  const findAccount = (staff) => accounts.find(({ staffId }) => staffId === staff.id);

  function requirePassword(staff, password) {
    if (findAccount(staff)?.password !== password) {
      throw createFieldError('wrong_password', 'password', 'This is not your password.');
    }
  }

  function listLastAdminBusinessNames(staff) {
    const admins = database
      .getRecords('staff')
      .filter(({ role, active }) => role === 'admin' && active);
    const isLastAdmin = admins.length === 1 && admins[0].id === staff.id;
    return isLastAdmin ? [database.getRecords('business')[0].name] : [];
  }

  function getAccount({ staff }) {
    const { email, isUnverified } = findAccount(staff) ?? staff;
    return {
      email,
      emailVerified: !isUnverified,
      lastAdminBusinessNames: listLastAdminBusinessNames(staff),
    };
  }

  function verifyEmail({ staff, body }) {
    if (body.verificationCode !== mailedCode) {
      throw createFieldError(
        'invalid_verification_code',
        'verificationCode',
        'This code is wrong.',
      );
    }
    findAccount(staff).isUnverified = false;
  }

  function changeEmail({ staff, body }) {
    requirePassword(staff, body.password);
    findAccount(staff).email = body.email;
  }

  function deleteAccount({ staff, body }) {
    requirePassword(staff, body.password);
    const [businessName] = listLastAdminBusinessNames(staff);
    if (businessName && body.businessName !== businessName) {
      throw createFieldError('business_name_required', 'businessName', `Type "${businessName}".`);
    }
    accounts.splice(accounts.indexOf(findAccount(staff)), 1);
    database.saveRecord('staff', { ...staff, email: null, userId: null, active: false });
    revokeStaffTokens(staff.id);
  }

  return {
    'GET /auth/account': getAccount,
    'GET /auth/memberships': ({ staff }) => ({ items: [{ staffId: staff.id, role: staff.role }] }),
    'POST /auth/send-verification': () => undefined,
    'POST /auth/verify-email': verifyEmail,
    'POST /auth/change-email': changeEmail,
    'POST /auth/delete-account': deleteAccount,
  };
}
