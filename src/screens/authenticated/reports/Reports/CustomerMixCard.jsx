import {
  AmountRow,
  Divider,
  QueryState,
  SectionCard,
  ShareBar,
  Skeleton,
} from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { useCustomerMix } from '../../../../hooks/reports';
import { useTranslation } from '../../../../i18n/useTranslation';

const GROUPS = [
  { key: 'returningCount', tone: 'primary' },
  { key: 'newCount', tone: 'success' },
];

export function CustomerMixCard({ report, branchId }) {
  const { t } = useTranslation('reports');
  const query = useCustomerMix(report, branchId);

  return (
    <SectionCard title={t('customers.title')} icon="people-outline">
      <QueryState query={query} skeleton={<Skeleton height={108} />}>
        {(mix) => (
          <>
            <ShareBar
              formatValue={formatNumber}
              items={GROUPS.map((group) => ({
                ...group,
                label: t(`customers.${group.key}`),
                value: mix[group.key],
              }))}
            />
            <Divider />
            <AmountRow label={t('customers.walkInCount')} value={formatNumber(mix.walkInCount)} />
          </>
        )}
      </QueryState>
    </SectionCard>
  );
}
