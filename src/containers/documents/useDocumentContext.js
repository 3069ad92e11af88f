import { useRecordBranch } from '../../hooks/branches';
import { useBusiness } from '../../hooks/business';
import { useTranslation } from '../../i18n/useTranslation';

/** Returns the arguments that every document builder takes. */
export function useDocumentContext(branchId) {
  const { t, i18n } = useTranslation();
  const business = useBusiness();
  const branch = useRecordBranch(branchId);
  return { business, branch, t, language: i18n.language };
}
