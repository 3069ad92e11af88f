import { Column, Text } from '../../../../components';
import { formatDuration } from '../../../../domain/dates';
import { translateEnum } from '../../../../domain/enums';
import { formatPercent, formatRupiah } from '../../../../domain/money';
import { formatPhone } from '../../../../domain/phone';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';

// A number in any other field is an amount.
const FORMATTERS = {
  phone: formatPhone,
  commission_pct: formatPercent,
  duration_min: formatDuration,
};

function Difference({ difference: { field, oldValue, newValue, ownerName } }) {
  const { t, i18n } = useTranslation('imports');

  function formatValue(value) {
    if (value === null || value === '') return t('values.empty');
    if (typeof value === 'boolean') return t(`values.${value}`);
    if (field in FORMATTERS) return FORMATTERS[field](value, i18n.language);
    return typeof value === 'number' ? formatRupiah(value) : value;
  }

  return (
    <Text variant="meta">
      {`${joinDetails([translateEnum(t, 'fields', field), ownerName])}: ${formatValue(oldValue)} → `}
      <Text variant="meta" weight="bold" color="title">
        {formatValue(newValue)}
      </Text>
    </Text>
  );
}

export function UpdatedRow({ item: { name, differences } }) {
  const styles = useStyles();

  return (
    <Column gap="xs" style={styles.updatedRow}>
      <Text variant="label">{name}</Text>
      {differences.map((difference) => (
        <Difference key={`${difference.field}:${difference.ownerName}`} difference={difference} />
      ))}
    </Column>
  );
}
