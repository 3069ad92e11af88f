import { Card, EmptyState, ListSkeleton } from '../../../../components';
import { useCart, useIsCartCustomerLoading } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CartLine } from './CartLine';
import { CartNotices } from './CartNotices';
import { CartRevalidation } from './CartRevalidation';
import { CustomerCard } from './CustomerCard';
import { DiscountsCard } from './DiscountsCard';

/** The cards of the Cart screen. A tablet shows them `compact` beside the POS grid. */
export function CartContents({ compact, emptyAction }) {
  const { t } = useTranslation('pos');
  const lines = useCart((cart) => cart.lines);
  const isCustomerLoading = useIsCartCustomerLoading();

  return (
    <>
      {!isCustomerLoading && <CartRevalidation />}
      <CartNotices />
      {isCustomerLoading ? <ListSkeleton rowCount={1} /> : <CustomerCard compact={compact} />}
      {lines.length > 0 ? (
        <>
          <Card rows>
            {lines.map((line, index) => (
              <CartLine key={index} line={line} index={index} />
            ))}
          </Card>
          {!isCustomerLoading && <DiscountsCard compact={compact} />}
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
