import { useTranslation } from 'react-i18next';

import { useBranches, useBusiness } from '../../../stores/recordHooks';
import { useActiveBranch } from '../../../stores/sessionHooks';

/**
 * Returns the arguments that every document builder takes. The active branch substitutes for a
 * `branchId` that the user can no longer read.
 */
export function useDocumentContext(branchId) {
  const { t, i18n } = useTranslation();
  const business = useBusiness();
  const activeBranch = useActiveBranch();
  const branch = useBranches().find(({ id }) => id === branchId) ?? activeBranch;
  return { business, branch, t, language: i18n.language };
}
