import { useTranslation } from 'react-i18next';

import { Pill } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';

const STATUS_TONES = { draft: 'warning', paid: 'success' };

export function PayslipStatusPill({ status }) {
  const { t } = useTranslation('payroll');
  return <Pill label={translateEnum(t, 'statuses', status)} tone={STATUS_TONES[status]} />;
}
