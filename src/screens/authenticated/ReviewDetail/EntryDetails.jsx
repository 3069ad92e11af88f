import { useTranslation } from 'react-i18next';

import { AmountRow, SectionCard } from '../../../components';
import { useStaffList } from '../../../stores/recordHooks';
import { SaleDetails } from './SaleDetails';

/** Shows the fields of the entry's request that `ReviewSummary` leaves out. */
export function EntryDetails({ review: { entryType, payload } }) {
  const { t } = useTranslation('sync');
  const staffList = useStaffList();

  if (entryType === 'sale') return <SaleDetails sale={payload} />;

  const rows = [
    [t('detail.category'), payload.category && t(`shifts:categories.${payload.category}`)],
    [t('detail.recipient'), staffList.find(({ id }) => id === payload.staffId)?.name],
    [t('detail.phone'), payload.phone],
    [t('common:note'), payload.note ?? payload.notes],
  ].filter(([, value]) => value);

  if (rows.length === 0) return null;
  return (
    <SectionCard title={t('detail.details')} icon="document-text-outline">
      {rows.map(([label, value]) => (
        <AmountRow key={label} label={label} value={value} />
      ))}
    </SectionCard>
  );
}
