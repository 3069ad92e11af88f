import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow, Pill } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatRupiah } from '../../../../domain/money';
import {
  describeCashDifference,
  describeClosingDifference,
} from '../../../../domain/shifts/shiftFigures';
import { classifyCashDifference, getAdjustedSummary } from '../../../../domain/shifts/shiftSummary';
import { joinDetails } from '../../../../domain/text';
import { useRecordBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ShiftStatusPill } from './ShiftStatusPill';
import { DIFFERENCE_TONES } from './shiftStyles';
import { useOpeningLabel } from './useOpeningLabel';

function DifferencePill({ cashDifference }) {
  const { t } = useTranslation('shifts');
  const tone = DIFFERENCE_TONES[classifyCashDifference(cashDifference)];

  return <Pill label={describeCashDifference(cashDifference, t)} tone={tone} />;
}

/** Returns what the closing record said, as far as adjustments have changed it. */
function describeClosing(closing, adjusted, t) {
  const lines = [
    closing.salesTotal !== adjusted.salesTotal &&
      t('history.salesAtClosing', { amount: formatRupiah(closing.salesTotal) }),
    closing.cashDifference !== adjusted.cashDifference && describeClosingDifference(closing, t),
  ];
  return lines.filter(Boolean).join('\n');
}

export function ShiftRow({ shift, showBranch }) {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const { formatTimeRange } = useDates();
  const branch = useRecordBranch(shift.branchId);
  const openingLabel = useOpeningLabel(shift);
  const name = shift.isShared ? t('shared.title') : shift.cashierName;
  const summary = getAdjustedSummary(shift);
  const closingText = summary && describeClosing(shift.summary, summary, t);
  const period = shift.closedAt
    ? formatTimeRange(shift.openedAt, shift.closedAt, branch.timeZone)
    : openingLabel;

  return (
    <ListRow
      leading={
        shift.isShared ? (
          <IconTile round icon="people-outline" tone="info" />
        ) : (
          <StaffAvatar staffId={shift.cashierId} name={name} />
        )
      }
      title={joinDetails([name, showBranch && branch.name])}
      subtitle={closingText ? `${period}\n${closingText}` : period}
      hasLongSubtitle={Boolean(closingText)}
      value={summary && formatRupiah(summary.salesTotal)}
      trailing={
        summary ? (
          <DifferencePill cashDifference={summary.cashDifference} />
        ) : (
          <ShiftStatusPill shift={shift} />
        )
      }
      onPress={() => navigation.navigate('ShiftSummary', { shiftId: shift.id })}
    />
  );
}
