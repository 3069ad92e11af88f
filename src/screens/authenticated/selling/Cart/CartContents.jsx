import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '../../../../components';
import { useCart } from '../../../../hooks/cart';
import { CartLine } from './CartLine';
import { CartNotices } from './CartNotices';
import { CustomerCard } from './CustomerCard';
import { DiscountsCard } from './DiscountsCard';
import { useCartRevalidation } from './useCartRevalidation';

/** The cards of the Cart screen. A tablet shows them `compact` beside the POS grid. */
export function CartContents({ compact, emptyAction }) {
  const { t } = useTranslation('pos');
  const lines = useCart((cart) => cart.lines);
  useCartRevalidation();

  return (
    <>
      <CartNotices />
      <CustomerCard compact={compact} />
      {lines.length > 0 ? (
        <>
          <Card rows>
            {lines.map((line, index) => (
              <CartLine key={index} line={line} index={index} />
            ))}
          </Card>
          <DiscountsCard compact={compact} />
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
