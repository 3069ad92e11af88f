import { alwaysPerformsServices } from '../../../../domain/permissions';

export function createFormValues({ role = 'barber', branchId }) {
  return {
    name: '',
    email: '',
    role,
    branchIds: [branchId],
    performsServices: false,
    commissionPct: null,
    overrideAppliesToProducts: true,
  };
}

export function convertToFormValues(staff) {
  const { name, email, role, branchIds, performsServices, commissionPct } = staff;
  return {
    name,
    email: email ?? '',
    role,
    branchIds,
    performsServices,
    commissionPct,
    overrideAppliesToProducts: staff.overrideAppliesToProducts ?? true,
  };
}

/** Leaves out `email`, which only an invitation can change. */
export function convertToRequestBody({ name, role, branchIds, ...values }) {
  const performsServices = alwaysPerformsServices({ role }) || values.performsServices;
  const { commissionPct, overrideAppliesToProducts } = performsServices ? values : {};
  return { name, role, branchIds, performsServices, commissionPct, overrideAppliesToProducts };
}
