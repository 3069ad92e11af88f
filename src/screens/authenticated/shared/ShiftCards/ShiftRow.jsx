import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { classifyCashDifference } from '../../../../domain/shiftSummary';
import { joinDetails } from '../../../../domain/text';
import { useDates } from '../../../../hooks/useDates';
import { useRecordBranch } from '../useRecordBranch';
import { ShiftStatusPill } from './ShiftStatusPill';
import { DIFFERENCE_TONES } from './shiftStyles';

function DifferencePill({ cashDifference }) {
  const { t } = useTranslation('shifts');
  const kind = classifyCashDifference(cashDifference);
  const name = t(`differences.${kind}`);
  const label = kind === 'balanced' ? name : `${name} ${formatRupiah(Math.abs(cashDifference))}`;

  return <Pill label={label} tone={DIFFERENCE_TONES[kind]} />;
}

export function ShiftRow({ shift, showBranch }) {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const { formatTime } = useDates();
  const branch = useRecordBranch(shift.branchId);
  const isClosed = shift.status === 'closed';
  const closingSummary = isClosed ? shift.summary : null;
  const openingTime = formatTime(shift.openedAt, branch.timeZone);
  const period = isClosed
    ? `${openingTime} – ${formatTime(shift.closedAt, branch.timeZone)}`
    : t('since', { time: openingTime });

  return (
    <ListRow
      name={shift.cashierName}
      title={shift.cashierName}
      subtitle={joinDetails([period, showBranch && branch.name])}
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
