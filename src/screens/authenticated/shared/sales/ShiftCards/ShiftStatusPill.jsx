import { useTranslation } from 'react-i18next';

import { Pill } from '../../../../../components';
import { isSummaryProvisional } from '../../../../../domain/shiftSummary';
import { SHIFT_STATUS_STYLES } from './shiftStyles';

export function ShiftStatusPill({ shift }) {
  const { t } = useTranslation('shifts');
  const status = isSummaryProvisional(shift) ? 'provisional' : shift.status;

  return <Pill label={t(`statuses.${status}`)} {...SHIFT_STATUS_STYLES[status]} />;
}
