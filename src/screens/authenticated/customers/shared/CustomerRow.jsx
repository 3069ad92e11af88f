import { View } from 'react-native';

import { Icon, IconTile, Pill, Text, Touchable, useListRowStyles } from '../../../../components';
import { formatPhone } from '../../../../domain/phone';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getPointsPillProps } from './getPointsPillProps';

/** Looks like a ListRow, without its layout layers: a search renders each row on each keystroke. */
export function CustomerRow({ customer, selected, onPress }) {
  const { t } = useTranslation('customers');
  const styles = useListRowStyles();
  const { name, phone, pointsBalance, visitCount, archived } = customer;
  const details = joinDetails([
    phone ? formatPhone(phone) : t('noPhone'),
    visitCount > 0 && t('visitCount', { count: visitCount }),
  ]);

  function renderTrailing() {
    if (archived) return <Pill tone="neutral" label={t('common:archived')} />;
    if (pointsBalance !== 0) return <Pill {...getPointsPillProps(pointsBalance)} />;
    return <Icon name="chevron-forward" size={18} color="textSecondary" />;
  }

  return (
    <Touchable
      aria-selected={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <IconTile name={name} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="meta">{details}</Text>
      </View>
      {renderTrailing()}
    </Touchable>
  );
}
