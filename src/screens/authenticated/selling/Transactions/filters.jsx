import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipRow, FieldFrame, Row, Sheet } from '../../../../components';
import { listPaymentMethodOptions } from '../shared/paymentMethods';

export const NO_FILTERS = { method: null, status: null, outdatedPriceOnly: null };

function useFilterOptions() {
  const { t } = useTranslation('transactions');
  return {
    method: listPaymentMethodOptions(t).map(({ value, label }) => ({ value, label })),
    status: ['paid', 'void'].map((value) => ({ value, label: t(`statuses.${value}`) })),
    outdatedPriceOnly: [{ value: true, label: t('outdatedPrice.label') }],
  };
}

export function FilterSheet({ visible, filters, onChange, onClose }) {
  const { t } = useTranslation('transactions');
  const optionsByName = useFilterOptions();

  return (
    <Sheet
      visible={visible}
      title={t('filter.title')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      {Object.entries(optionsByName).map(([name, options]) => (
        <FieldFrame key={name} label={t(`filter.${name}`)}>
          <ChipRow
            wrap
            fill
            options={[{ value: null, label: t('common:all') }, ...options]}
            value={filters[name]}
            onChange={(value) => onChange({ ...filters, [name]: value })}
          />
        </FieldFrame>
      ))}
    </Sheet>
  );
}

/** One chip per filter that is set. A tap removes it. */
export function ActiveFilters({ filters, onChange }) {
  const { t } = useTranslation('transactions');
  const optionsByName = useFilterOptions();
  const activeNames = Object.keys(filters).filter((name) => filters[name] !== null);

  if (activeNames.length === 0) return null;
  return (
    <Row wrap>
      {activeNames.map((name) => {
        const { label } = optionsByName[name].find(({ value }) => value === filters[name]);
        return (
          <Chip
            key={name}
            selected
            icon="close"
            label={label}
            accessibilityLabel={t('filter.remove', { name: label })}
            onPress={() => onChange({ ...filters, [name]: null })}
          />
        );
      })}
    </Row>
  );
}
