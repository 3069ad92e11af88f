import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { classifyCashDifference } from '../../../../domain/shifts/shiftSummary';
import { joinDetails } from '../../../../domain/text';
import { useRecordBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { ShiftStatusPill } from './ShiftStatusPill';
import { DIFFERENCE_TONES } from './shiftStyles';
import { useOpeningLabel } from './useOpeningLabel';

function DifferencePill({ cashDifference }) {
  const { t } = useTranslation('shifts');
  const kind = classifyCashDifference(cashDifference);
  const name = t(`differences.${kind}`);
  const label = kind === 'balanced' ? name : `${name} ${formatRupiah(Math.abs(cashDifference))}`;

  return <Pill label={label} tone={DIFFERENCE_TONES[kind]} />;
}

export function ShiftRow({ shift, showBranch }) {
  const navigation = useNavigation();
  const { formatTime } = useDates();
  const branch = useRecordBranch(shift.branchId);
  const openingLabel = useOpeningLabel(shift);
  const isClosed = shift.status === 'closed';
  const closingSummary = isClosed ? shift.summary : null;
  const period = isClosed
    ? `${formatTime(shift.openedAt, branch.timeZone)} – ${formatTime(shift.closedAt, branch.timeZone)}`
    : openingLabel;

  return (
    <ListRow
      name={shift.cashierName}
      title={joinDetails([shift.cashierName, showBranch && branch.name])}
      subtitle={period}
      value={closingSummary && formatRupiah(closingSummary.salesTotal)}
      trailing={
        closingSummary ? (
          <DifferencePill cashDifference={closingSummary.cashDifference} />
        ) : (
          <ShiftStatusPill shift={shift} />
        )
      }
      onPress={() => navigation.navigate('ShiftSummary', { shiftId: shift.id })}
    />
  );
}
