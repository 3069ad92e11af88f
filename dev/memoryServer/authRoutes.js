import { createAccountRoutes } from './accountRoutes';
import { BRANCH, buildBusiness, buildStaff, createSequentialId } from './builders';
import { createErrorResponse, HttpResponse } from './http';

/** No mail is sent, so every invitation and verification has this code. */
export const INVITATION_CODE = 'KLIMIS12';

const PUBLIC_ROUTE_PATTERN =
  /^POST \/auth\/(register|login|accept|forgot-password|reset-password|claim-email)$/;

const readToken = (request) => request.headers.Authorization?.replace('Bearer ', '');

export function createAuthRoutes(database, initialAccounts) {
  const accounts = [...initialAccounts];
  const staffIdsByToken = new Map();

  function createSession(staffId) {
    const accessToken = createSequentialId();
    staffIdsByToken.set(accessToken, staffId);
    return {
      accessToken,
      staff: database.getRecord('staff', staffId),
      business: database.getRecords('business')[0],
      branches: database.getRecords('branches'),
    };
  }

  function registerBusiness({ body: { email, password, name, businessName, branchName } }) {
    database.saveRecord('business', buildBusiness({ name: businessName }));
    database.saveRecord('branches', { ...BRANCH, name: branchName });
    const staff = database.saveRecord('staff', buildStaff({ name, email, role: 'admin' }));
    accounts.push({ email, password, staffId: staff.id, isUnverified: true });
    return new HttpResponse(201, createSession(staff.id));
  }

  function signIn({ body }) {
    const account = accounts.find(
      ({ email, password }) => email === body.email && password === body.password,
    );
    if (!account)
      throw createErrorResponse(401, 'invalid_credentials', 'Wrong e-mail or password.');
    return createSession(account.staffId);
  }

  function inviteStaff({ body: { staffId, ...fields } }) {
    const duplicate = database.getRecord('staff', fields.id);
    if (duplicate) return duplicate;
    const existing = database.getRecord('staff', staffId);
    const staff = buildStaff({ ...existing, ...fields, invitationStatus: 'sent' });
    return new HttpResponse(201, database.saveRecord('staff', staff));
  }

  function acceptInvitation({ body: { email, password, invitationCode } }) {
    const staff = database.getRecords('staff').find((member) => member.email === email);
    if (!staff || invitationCode !== INVITATION_CODE) {
      throw createErrorResponse(422, 'invalid_code', 'This code is wrong or has expired.');
    }
    accounts.push({ email, password, staffId: staff.id });
    return createSession(staff.id);
  }

  function signOut(request) {
    staffIdsByToken.delete(readToken(request));
  }

  function revokeStaffTokens(staffId) {
    staffIdsByToken.forEach((holderId, token) => {
      if (holderId === staffId) staffIdsByToken.delete(token);
    });
  }

  return {
    findStaff: (request) => database.getRecord('staff', staffIdsByToken.get(readToken(request))),
    isPublicRoute: (route) => PUBLIC_ROUTE_PATTERN.test(route),
    revokeTokens: () => staffIdsByToken.clear(),
    routes: {
      ...createAccountRoutes({
        database,
        accounts,
        mailedCode: INVITATION_CODE,
        revokeStaffTokens,
      }),
      'POST /auth/register': registerBusiness,
      'POST /auth/login': signIn,
      'POST /auth/invite': inviteStaff,
      'POST /auth/accept': acceptInvitation,
      'POST /auth/refresh': ({ staff }) => createSession(staff.id),
      'POST /auth/logout': signOut,
    },
  };
}
