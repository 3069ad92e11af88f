import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { isLowOnStock } from '../../../../domain/selling/catalog';
import { SERVICE_ICONS } from '../../selling/shared/serviceIcons';
import { StockPill } from '../shared/StockPill';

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
