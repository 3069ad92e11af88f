import { ListRow, Text } from '../../../../components';
import { ItemThumbnail } from '../../../../containers/pictures/ItemPicture';
import { formatDuration } from '../../../../domain/dates';
import { formatPercent, formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Returns null for an item that pays no commission. */
function formatCommissionRate({ commissionAmount, commissionPct }, language) {
  if (commissionAmount != null) return commissionAmount > 0 ? formatRupiah(commissionAmount) : null;
  return commissionPct > 0 ? formatPercent(commissionPct, language) : null;
}

export function ServiceRow({ service, onPress }) {
  const { t, i18n } = useTranslation('services');
  const { durationMin, branchPrices, barberPrices = [] } = service;
  const rate = formatCommissionRate(service, i18n.language);
  const amount = formatRupiah(service.price);

  return (
    <ListRow
      hasLongSubtitle
      leading={<ItemThumbnail item={service} />}
      title={service.name}
      subtitle={joinDetails([
        durationMin > 0 && formatDuration(durationMin, i18n.language),
        service.trackStock && t('row.stockTracked'),
        rate && t('row.commission', { rate }),
        barberPrices.length > 0 && t('options.barberCount', { count: barberPrices.length }),
      ])}
      value={service.isOpenPrice ? t('pos:openPrice.from', { amount }) : amount}
      valueColor={service.archived ? 'textSecondary' : 'title'}
      trailing={
        branchPrices.length > 0 && (
          <Text variant="caption" color="primary">
            {t('row.branchPrices', { count: branchPrices.length })}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
