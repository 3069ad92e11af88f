import { useSaveRecord } from './useSaveRecord';

/** @typedef {import('./schema').components['schemas']['BranchRead']} Branch */
/** @typedef {import('./schema').components['schemas']['BranchUpdate']} BranchValues */

/** @returns {import('@tanstack/react-query').UseMutationResult<Branch, Error, BranchValues>} */
export function useSaveBranch(branchId) {
  return useSaveRecord('/branches', branchId);
}
