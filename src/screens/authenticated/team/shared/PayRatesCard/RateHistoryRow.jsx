import { useState } from 'react';

import { Card, ListRow, Sheet } from '../../../../../components';
import { describeEffectiveDate, describeRates } from '../../../../../domain/team/payRates';
import { joinDetails } from '../../../../../domain/text';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { PayRatesSheet } from './PayRatesSheet';

/** Lists a person's rates by effective date. With `canEdit`, each opens for correction. */
export function RateHistoryRow({ staffId, staffName, rateHistory, canEdit }) {
  const { t, i18n } = useTranslation('payroll');
  const [isOpen, setIsOpen] = useState(false);
  const [editedRates, setEditedRates] = useState(null);
  const describeDate = (rates) => describeEffectiveDate(rates, t, i18n.language);

  return (
    <>
      <ListRow
        title={t('rates.history')}
        subtitle={t('rates.latestChange', { date: describeDate(rateHistory.at(-1)) })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen && !editedRates}
        title={t('rates.history')}
        subtitle={staffName}
        onClose={() => setIsOpen(false)}
      >
        <Card rows>
          {[...rateHistory].reverse().map((rates) => (
            <ListRow
              key={rates.effectiveFrom}
              icon="calendar-outline"
              title={describeDate(rates)}
              subtitle={describeRates(rates, t)}
              onPress={canEdit ? () => setEditedRates(rates) : undefined}
            />
          ))}
        </Card>
      </Sheet>
      {editedRates && (
        <PayRatesSheet
          isDateFixed
          staffId={staffId}
          subtitle={joinDetails([staffName, describeDate(editedRates)])}
          rates={editedRates}
          effectiveFrom={editedRates.effectiveFrom}
          onClose={() => setEditedRates(null)}
        />
      )}
    </>
  );
}
