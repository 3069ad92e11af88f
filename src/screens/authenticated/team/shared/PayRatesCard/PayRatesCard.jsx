import { useState } from 'react';

import { AmountRow, Column, Divider, ListRow, SectionCard, Text } from '../../../../../components';
import { describePaySettings, hasDatedRates } from '../../../../../domain/team/payRates';
import { usePermission } from '../../../../../hooks/session';
import { useDates } from '../../../../../hooks/useDates';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { PayRatesSheet } from './PayRatesSheet';
import { PaySettingsSheet } from './PaySettingsSheet';
import { RateHistoryRow } from './RateHistoryRow';

/** Shows the rates and settings of a person's pay `summary`, which an Admin can edit. */
export function PayRatesCard({ staffId, staffName, summary: { rates, rateHistory, settings } }) {
  const { t, i18n } = useTranslation('payroll');
  const { today } = useDates();
  const canEdit = usePermission('manageTeam');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const settingsText = describePaySettings(settings, t, i18n.language);

  if (!canEdit && !settingsText && !Object.values(rates).some(Boolean)) return null;
  return (
    <SectionCard
      title={t('rates.title')}
      icon="options-outline"
      action={canEdit && { label: t('common:edit'), onPress: () => setOpenSheet('rates') }}
    >
      <AmountRow label={t('rates.monthlyBasePay')} amount={rates.monthlyBasePay} />
      <AmountRow label={t('rates.dailyAllowance')} amount={rates.dailyAllowance} />
      {rates.dailyMinimum > 0 && (
        <AmountRow label={t('rates.dailyMinimum')} amount={rates.dailyMinimum} />
      )}
      {!canEdit && Boolean(settingsText) && <Text variant="meta">{settingsText}</Text>}
      {(canEdit || hasDatedRates(rateHistory)) && (
        <Column gap="none">
          <Divider />
          {hasDatedRates(rateHistory) && (
            <RateHistoryRow
              staffId={staffId}
              staffName={staffName}
              rateHistory={rateHistory}
              canEdit={canEdit}
            />
          )}
          {canEdit && (
            <ListRow
              title={t('settings.title')}
              subtitle={settingsText || t('settings.hint')}
              onPress={() => setOpenSheet('settings')}
            />
          )}
        </Column>
      )}
      {openSheet === 'rates' && (
        <PayRatesSheet
          staffId={staffId}
          subtitle={staffName}
          rates={rates}
          effectiveFrom={rateHistory.length > 0 ? today : null}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'settings' && (
        <PaySettingsSheet
          staffId={staffId}
          staffName={staffName}
          settings={settings}
          onClose={closeSheet}
        />
      )}
    </SectionCard>
  );
}
