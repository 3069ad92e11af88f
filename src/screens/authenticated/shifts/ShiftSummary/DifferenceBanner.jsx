import { Column, Icon, Row, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import {
  describeCashDifference,
  describeClosingDifference,
  getCountedCash,
} from '../../../../domain/shifts/shiftFigures';
import { classifyCashDifference } from '../../../../domain/shifts/shiftSummary';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { DIFFERENCE_TONES } from '../shared/shiftStyles';
import { useStyles } from './styles';

const DIFFERENCE_ICONS = {
  balanced: 'checkmark-circle',
  short: 'arrow-down-circle',
  over: 'arrow-up-circle',
};

function describeCount({ summary, adjustedSummary }, t) {
  if (summary.cashDifference === adjustedSummary.cashDifference) {
    return t('banner.counted', { amount: formatRupiah(getCountedCash(adjustedSummary)) });
  }
  return describeClosingDifference(summary, t);
}

function describeBanner(shift, t) {
  const { cashDifference } = shift.adjustedSummary;
  if (cashDifference === null) {
    const title = t('statuses.uncounted');
    return { tone: 'warning', icon: 'help-circle', title, message: t('banner.uncounted') };
  }
  const kind = classifyCashDifference(cashDifference);
  return {
    tone: DIFFERENCE_TONES[kind],
    icon: DIFFERENCE_ICONS[kind],
    title: describeCashDifference(cashDifference, t),
    message: describeCount(shift, t),
  };
}

export function DifferenceBanner({ shift }) {
  const { t } = useTranslation('shifts');
  const { tones } = useTheme();
  const styles = useStyles();
  const { tone, icon, title, message } = describeBanner(shift, t);

  return (
    <Row
      accessible
      accessibilityLabel={`${title}. ${message}`}
      gap="md"
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} size={38} color={tone} />
      <Column flex gap="none">
        <Text variant="heading" color={tone}>
          {title}
        </Text>
        <Text variant="meta" weight="semiBold" color={tone}>
          {message}
        </Text>
      </Column>
    </Row>
  );
}
