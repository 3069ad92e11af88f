import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { isLowOnStock } from '../../../domain/catalog';
import { formatNumber, formatRupiah } from '../../../domain/money';
import { SERVICE_ICONS } from '../shared/catalog/serviceIcons';
import { StockPill } from '../shared/catalog/StockPill';

export function StockRow({ item, onPress }) {
  const { t } = useTranslation('stock');

  return (
    <ListRow
      {...SERVICE_ICONS.product}
      title={item.name}
      subtitle={formatRupiah(item.price)}
      value={t('quantity', { quantity: formatNumber(item.stockCount) })}
      trailing={isLowOnStock(item) && <StockPill stockCount={item.stockCount} />}
      onPress={onPress}
    />
  );
}
