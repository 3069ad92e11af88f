import { SectionCard, Text } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CommissionRows } from '../shared/CommissionRows';

export function CommissionCard({ commissions }) {
  const { t } = useTranslation('shifts');

  return (
    <SectionCard title={t('commission.title')} icon="cut-outline">
      {commissions?.length > 0 ? (
        <CommissionRows commissions={commissions} />
      ) : (
        <Text color="textSecondary">
          {t(commissions ? 'commission.none' : 'commission.pending')}
        </Text>
      )}
    </SectionCard>
  );
}
