import { LIMITS } from '../../../domain/limits';
import { useTranslation } from '../../../i18n/useTranslation';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/** Without `allowZero`, the step below 1 is shown as removing the item. */
export function QuantityStepper({
  value,
  onChange,
  itemName,
  allowZero,
  max = LIMITS.maxLineQuantity,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const decrementProps =
    value > 1 || allowZero
      ? {
          icon: 'remove',
          repeatable: true,
          accessibilityLabel: t('quantity.decrement', { name: itemName }),
        }
      : {
          icon: 'trash-outline',
          tone: 'danger',
          accessibilityLabel: t('quantity.remove', { name: itemName }),
        };

  return (
    <Row gap="xs">
      <IconButton {...decrementProps} disabled={value === 0} onPress={() => onChange(value - 1)} />
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
      <IconButton
        repeatable
        icon="add"
        accessibilityLabel={t('quantity.increment', { name: itemName })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
