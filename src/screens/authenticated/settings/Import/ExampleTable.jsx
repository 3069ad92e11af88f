import { View } from 'react-native';

import { Text } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';

const EXAMPLE_COLUMNS = {
  customers: {
    name: ['Budi', 'Yoga'],
    phone: ['0812-0000-0001', '0812-0000-0002'],
    points_balance: ['24', '5'],
  },
  services: {
    name: ['Skin fade', 'Creambath'],
    price: ['65.000', '60.000'],
    commission_pct: ['40%', '30%'],
  },
};

export function ExampleTable({ importType }) {
  const { t } = useTranslation('imports');
  const styles = useStyles();

  return (
    <View style={styles.table}>
      {Object.entries(EXAMPLE_COLUMNS[importType]).map(([field, cells]) => (
        <View key={field} style={styles.column}>
          <Text
            variant="meta"
            weight="bold"
            color="primary"
            numberOfLines={1}
            style={styles.headerCell}
          >
            {t(`fields.${field}`)}
          </Text>
          {cells.map((cell) => (
            <View key={cell} style={styles.cell}>
              <Text variant="meta" color="text" numberOfLines={1}>
                {cell}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
