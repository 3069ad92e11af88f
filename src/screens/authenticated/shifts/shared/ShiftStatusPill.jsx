import { Pill } from '../../../../components';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { isSummaryProvisional } from '../../../../domain/shifts/shiftSummary';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SHIFT_STATUS_STYLES } from './shiftStyles';

export function ShiftStatusPill({ shift }) {
  const { t } = useTranslation('shifts');
  const status = isSummaryProvisional(shift) ? 'provisional' : shift.status;

  return (
    <Pill
      label={translateEnum(t, 'statuses', status)}
      {...getEnumStyle(SHIFT_STATUS_STYLES, status)}
    />
  );
}
