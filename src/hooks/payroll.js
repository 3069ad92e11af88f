import { useVoid } from './corrections';
import { useApiMutation, useApiQuery, usePagedQuery } from './requests';
import { SHIFTS_KEY } from './shifts';
import { useCreateRecord } from './useCreateRecord';

/** @typedef {import('../api/schema').components['schemas']['PayRatesUpdate']} PayRatesUpdate */
/** @typedef {import('../api/schema').components['schemas']['PayslipPayment']} PayslipPayment */

export const PAYROLL_KEY = ['payroll'];

function buildQueryOptions(path, params) {
  return { queryKey: [...PAYROLL_KEY, path], path, params };
}

function usePayrollMutation(request) {
  return useApiMutation({ request, invalidates: [PAYROLL_KEY] });
}

export function useCommissionSummary(staffId, { from, to }) {
  return useApiQuery(buildQueryOptions(`/staff/${staffId}/commission`, { from, to }));
}

export function useCommissionLines(staffId, { from, to }) {
  return usePagedQuery(buildQueryOptions(`/staff/${staffId}/commission-lines`, { from, to }));
}

export function usePaySummary(staffId, options) {
  return useApiQuery({ ...buildQueryOptions(`/staff/${staffId}/pay`), ...options });
}

export function useTips(staffId) {
  return usePagedQuery(buildQueryOptions(`/staff/${staffId}/tips`));
}

export function usePayCorrections(staffId) {
  return usePagedQuery(buildQueryOptions(`/staff/${staffId}/pay-corrections`));
}

export function usePayouts(staffId) {
  return usePagedQuery(buildQueryOptions(`/staff/${staffId}/payouts`));
}

/** @param {import('../api/schema').operations['list_payslips']['parameters']['query']} [params] */
export function usePayslips(params) {
  return usePagedQuery(buildQueryOptions('/payslips', params));
}

export function usePayslip(payslipId) {
  return useApiQuery(buildQueryOptions(`/payslips/${payslipId}`));
}

export function useUpdatePayRates(staffId) {
  return usePayrollMutation(
    /** @param {PayRatesUpdate} changes */
    (apiClient, changes) => apiClient.patch(`/staff/${staffId}/pay-rates`, changes),
  );
}

export function useUpdatePaySettings(staffId) {
  return usePayrollMutation((apiClient, changes) =>
    apiClient.patch(`/staff/${staffId}/pay-settings`, changes),
  );
}

export function useAdvances(staffId) {
  return usePagedQuery(buildQueryOptions(`/staff/${staffId}/advances`));
}

export function useCreateAdvance(staffId) {
  return useCreateRecord(`/staff/${staffId}/advances`, { invalidates: [PAYROLL_KEY] });
}

export function useVoidAdvance(advanceId) {
  return useVoid(`/advances/${advanceId}`);
}

export function useCreateTeamPayslips() {
  return usePayrollMutation((apiClient, period) => apiClient.post('/payslips/batch', period));
}

export function useUpdatePayslip(payslipId) {
  return usePayrollMutation((apiClient, changes) =>
    apiClient.patch(`/payslips/${payslipId}`, changes),
  );
}

export function useCreatePayslip() {
  return useCreateRecord('/payslips', { invalidates: [PAYROLL_KEY] });
}

export function useDeletePayslip(payslipId) {
  return usePayrollMutation((apiClient) => apiClient.delete(`/payslips/${payslipId}`));
}

export function usePayPayslip(payslipId) {
  return useApiMutation({
    /** @param {PayslipPayment} payment */
    request: (apiClient, payment) => apiClient.post(`/payslips/${payslipId}/pay`, payment),
    invalidates: [PAYROLL_KEY, SHIFTS_KEY],
  });
}

export function useAddAdjustment(payslipId) {
  return useCreateRecord(`/payslips/${payslipId}/adjustments`, { invalidates: [PAYROLL_KEY] });
}

/** Adds a removed adjustment again under its own id, so a retry adds no duplicate. */
export function useRestoreAdjustment(payslipId) {
  return usePayrollMutation((apiClient, { id, label, amount }) =>
    apiClient.post(`/payslips/${payslipId}/adjustments`, { id, label, amount }),
  );
}

export function useRemoveAdjustment(payslipId) {
  return usePayrollMutation((apiClient, adjustmentId) =>
    apiClient.delete(`/payslips/${payslipId}/adjustments/${adjustmentId}`),
  );
}
