import { useTranslation } from 'react-i18next';

import { useBusiness } from '../../../../stores/recordHooks';
import { useRecordBranch } from '../sales/useRecordBranch';

/** Returns the arguments that every document builder takes. */
export function useDocumentContext(branchId) {
  const { t, i18n } = useTranslation();
  const business = useBusiness();
  const branch = useRecordBranch(branchId);
  return { business, branch, t, language: i18n.language };
}
