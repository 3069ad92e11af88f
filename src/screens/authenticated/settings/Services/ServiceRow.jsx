import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '../../../../components';
import { formatDuration } from '../../../../domain/dates';
import { formatPercent, formatRupiah } from '../../../../domain/money';
import { getServiceKind } from '../../../../domain/selling/catalog';
import { joinDetails } from '../../../../domain/text';
import { SERVICE_ICONS } from '../../selling/shared/serviceIcons';

export function ServiceRow({ service, onPress }) {
  const { t, i18n } = useTranslation('services');
  const { icon, tone } = SERVICE_ICONS[getServiceKind(service)];
  const { durationMin, commissionPct, branchPrices } = service;
  const percent = formatPercent(commissionPct, i18n.language);

  return (
    <ListRow
      icon={icon}
      tone={service.archived ? 'neutral' : tone}
      title={service.name}
      subtitle={joinDetails([
        durationMin > 0 && formatDuration(durationMin, i18n.language),
        service.trackStock && t('row.stockTracked'),
        commissionPct > 0 && t('row.commission', { percent }),
      ])}
      value={formatRupiah(service.price)}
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
