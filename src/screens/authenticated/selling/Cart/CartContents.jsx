import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '../../../../components';
import { useCart } from '../../../../hooks/cart';
import { CartLine } from './CartLine';
import { CartNotices } from './CartNotices';
import { CustomerCard } from './CustomerCard';
import { DiscountsCard } from './DiscountsCard';
import { useCartRevalidation } from './useCartRevalidation';

/** The cards of the Cart screen, which a tablet shows beside the POS grid. */
export function CartContents({ emptyAction }) {
  const { t } = useTranslation('pos');
  const lines = useCart((cart) => cart.lines);
  useCartRevalidation();

  return (
    <>
      <CartNotices />
      <CustomerCard />
      {lines.length > 0 ? (
        <>
          <Card rows>
            {lines.map((line, index) => (
              <CartLine key={index} line={line} index={index} />
            ))}
          </Card>
          <DiscountsCard />
        </>
      ) : (
        <EmptyState
          icon="cart-outline"
          title={t('cart.emptyTitle')}
          message={t('cart.emptyMessage')}
          action={emptyAction}
        />
      )}
    </>
  );
}
