import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, SectionCard } from '../../../../../components';
import { usePermission } from '../../../../../hooks/session';
import { PayRatesSheet } from './PayRatesSheet';

/** Shows a person's base pay and allowance, which an Admin can edit. */
export function PayRatesCard({ staffId, staffName, rates }) {
  const { t } = useTranslation('payroll');
  const canEdit = usePermission('manageTeam');
  const [isEditing, setIsEditing] = useState(false);
  const { monthlyBasePay, dailyAllowance } = rates;

  if (!canEdit && monthlyBasePay === 0 && dailyAllowance === 0) return null;
  return (
    <SectionCard
      title={t('rates.title')}
      icon="options-outline"
      action={canEdit && { label: t('common:edit'), onPress: () => setIsEditing(true) }}
    >
      <AmountRow label={t('rates.monthlyBasePay')} amount={monthlyBasePay} />
      <AmountRow label={t('rates.dailyAllowance')} amount={dailyAllowance} />
      {isEditing && (
        <PayRatesSheet
          staffId={staffId}
          staffName={staffName}
          rates={rates}
          onClose={() => setIsEditing(false)}
        />
      )}
    </SectionCard>
  );
}
