import { alwaysPerformsServices } from '../../../../domain/permissions';

export function createFormValues({ role = 'barber', branchId, color }) {
  return {
    name: '',
    email: '',
    pictureId: null,
    color,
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
    pictureId: staff.pictureId ?? null,
    color: staff.color,
    role,
    branchIds,
    performsServices,
    commissionPct,
    overrideAppliesToProducts: staff.overrideAppliesToProducts ?? true,
  };
}

/** Leaves out `email`, which only an invitation can change. */
export function convertToRequestBody({ name, role, branchIds, pictureId, color, ...values }) {
  const performsServices = alwaysPerformsServices({ role }) || values.performsServices;
  const { commissionPct, overrideAppliesToProducts } = performsServices ? values : {};
  return {
    name,
    role,
    branchIds,
    pictureId,
    color,
    performsServices,
    commissionPct,
    overrideAppliesToProducts,
  };
}
