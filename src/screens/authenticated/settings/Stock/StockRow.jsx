import { ListRow } from '../../../../components';
import { ItemThumbnail } from '../../../../containers/pictures/ItemPicture';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { isLowOnStock } from '../../../../domain/selling/catalog';
import { useTranslation } from '../../../../i18n/useTranslation';
import { StockPill } from '../shared/StockPill';

export function StockRow({ item, onPress }) {
  const { t } = useTranslation('stock');

  return (
    <ListRow
      leading={<ItemThumbnail item={item} />}
      title={item.name}
      subtitle={formatRupiah(item.price)}
      value={t('quantity', { quantity: formatNumber(item.stockCount) })}
      trailing={isLowOnStock(item) && <StockPill stockCount={item.stockCount} />}
      onPress={onPress}
    />
  );
}
