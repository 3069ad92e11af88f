import {
  Card,
  Column,
  Divider,
  Icon,
  IconTile,
  Pill,
  ProgressBar,
  Row,
  Text,
} from '../../../../components';
import { getVoucherStatus } from '../../../../domain/customers/vouchers';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatVoucherValue } from '../shared/formatVoucherValue';

const STATUS_TONES = {
  active: 'success',
  not_started: 'info',
  used_up: 'warning',
  expired: 'neutral',
  inactive: 'neutral',
};

export function VoucherCard({ voucher, onPress }) {
  const { t, i18n } = useTranslation('vouchers');
  const dates = useDates();
  const { code, minSpend, validFrom, validTo, maxUses, usedCount } = voucher;
  const status = getVoucherStatus(voucher, dates.today);
  const tone = STATUS_TONES[status];

  const terms = joinDetails([
    t('discount', { discount: formatVoucherValue(voucher, i18n.language) }),
    minSpend > 0 && t('minSpend', { amount: formatRupiah(minSpend) }),
    voucher.oncePerCustomer && t('oncePerCustomer'),
  ]);
  const validity =
    status === 'not_started'
      ? t('validFrom', { date: dates.formatDate(validFrom) })
      : t('validTo', { date: dates.formatDate(validTo) });
  const usage =
    maxUses === null
      ? t('usage', { usedCount: formatNumber(usedCount) })
      : t('limitedUsage', { usedCount: formatNumber(usedCount), maxUses: formatNumber(maxUses) });

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon="ticket-outline" tone={tone} size={46} />
        <Column flex gap="none">
          <Row>
            <Column flex>
              <Text variant="title">{code}</Text>
            </Column>
            <Pill label={t(`statuses.${status}`)} tone={tone} />
          </Row>
          <Text variant="meta">{terms}</Text>
        </Column>
      </Row>
      {maxUses === null ? (
        <Divider />
      ) : (
        <ProgressBar fraction={usedCount / maxUses} label={usage} tone={tone} />
      )}
      <Row wrap justify="space-between">
        <Row gap="xs">
          <Icon name="calendar-outline" size={15} color="textSecondary" />
          <Text variant="meta">{validity}</Text>
        </Row>
        <Text variant="meta" weight="bold">
          {usage}
        </Text>
      </Row>
    </Card>
  );
}
