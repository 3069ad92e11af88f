import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import {
  countItems,
  getLineBarbers,
  isCartEmpty,
  needsBarber,
} from '../../../../domain/selling/cart';
import { calculateTotals } from '../../../../domain/selling/pricing';
import { joinDetails } from '../../../../domain/text';
import { useCart, useIsCartCustomerLoading } from '../../../../hooks/cart';
import { useBarbers } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CartNotices } from '../Cart/CartNotices';
import { CartRevalidation } from '../Cart/CartRevalidation';
import { PayButton } from '../Cart/PayButton';
import { useStyles } from './styles';

function describeCart(cart, barbers, t) {
  if (isCartEmpty(cart)) return t('cart.empty');
  const { lines, tickets } = cart;
  const ticketNumbers = tickets.map((ticket) => ticket.number).join(', ');
  const barberNames = getLineBarbers(lines, barbers).map((barber) => barber.name);
  return joinDetails([
    ticketNumbers && t('cart.ticket', { number: ticketNumbers }),
    t('cart.itemCount', { count: countItems(lines) }),
    lines.some(needsBarber) ? t('cart.chooseBarber') : barberNames.join(', '),
  ]);
}

export function CartBar() {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const navigation = useNavigation();
  const cart = useCart();
  const isCustomerLoading = useIsCartCustomerLoading();
  const details = describeCart(cart, useBarbers(), t);
  const detailsColor = cart.lines.some(needsBarber) ? 'warning' : 'textSecondary';
  const total = formatRupiah(calculateTotals(cart).total);

  return (
    <>
      {!isCustomerLoading && <CartRevalidation />}
      {cart.notices.length > 0 && (
        <ScrollView alwaysBounceVertical={false} style={styles.notices}>
          <CartNotices />
        </ScrollView>
      )}
      <Row gap="md">
        <Touchable
          accessibilityLabel={`${t('cart.open')}, ${details}, ${total}`}
          onPress={() => navigation.navigate('Cart')}
          style={styles.cartSummary}
        >
          <Row gap="xs">
            <Text variant="meta" color={detailsColor} numberOfLines={1} style={styles.cartDetails}>
              {details}
            </Text>
            <Icon name="chevron-up" size={15} color={detailsColor} />
          </Row>
          <Text variant="heading" weight="extraBold" numberOfLines={1} adjustsFontSizeToFit>
            {total}
          </Text>
        </Touchable>
        <PayButton label={t('pay')} trailingIcon="arrow-forward" style={styles.payButton} />
      </Row>
    </>
  );
}
