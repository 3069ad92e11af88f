import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Card, Icon, ListRow, SwitchField } from '../../../../components';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BarberTermsCard } from './BarberTermsCard';

/** The open price and the barbers' own terms, behind one row. */
export function PriceOptionsCard({ control }) {
  const { t } = useTranslation('services');
  const [isExpanded, setIsExpanded] = useState(false);
  const [isOpenPrice, barberPrices] = useWatch({ control, name: ['isOpenPrice', 'barberPrices'] });
  const summary = joinDetails([
    isOpenPrice && t('options.openPrice'),
    barberPrices.length > 0 && t('options.barberCount', { count: barberPrices.length }),
  ]);

  return (
    <>
      <Card rows>
        <ListRow
          icon="options-outline"
          title={t('options.title')}
          subtitle={summary || t('options.hint')}
          aria-expanded={isExpanded}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textSecondary"
            />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <SwitchField
            control={control}
            name="isOpenPrice"
            label={t('options.openPrice')}
            hint={t('options.openPriceHint')}
          />
        )}
      </Card>
      {isExpanded && <BarberTermsCard control={control} />}
    </>
  );
}
