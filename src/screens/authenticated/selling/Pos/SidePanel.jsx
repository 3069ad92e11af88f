import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Card, ListRow, SectionLabel } from '../../../../components';
import { useBillDescription } from '../../../../containers/cart/useBillDescription';
import { useHeldBillActions, useHeldBills } from '../../../../hooks/heldBills';
import { useStyles } from './styles';

/** In a narrower window, the panel would leave the grid less than two columns. */
const MIN_WINDOW_WIDTH = 960;

function HeldBillCard({ bill }) {
  const { t } = useTranslation('pos');
  const { name, total } = useBillDescription(bill.cart);
  const { resumeBill } = useHeldBillActions();

  return (
    <Card
      rows
      accessibilityLabel={t('held.bill', { name, total })}
      onPress={() => resumeBill(bill)}
    >
      <ListRow icon="pause" tone="warning" title={name} subtitle={total} />
    </Card>
  );
}

/** The bills that a tablet offers beside the grid. */
export function SidePanel() {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const heldBills = useHeldBills();

  if (width < MIN_WINDOW_WIDTH || heldBills.length === 0) return null;
  return (
    <ScrollView style={styles.sidePanel} contentContainerStyle={styles.sidePanelContent}>
      <SectionLabel>{t('held.section', { number: heldBills.length })}</SectionLabel>
      {heldBills.map((bill) => (
        <HeldBillCard key={bill.cart.clientId} bill={bill} />
      ))}
    </ScrollView>
  );
}
