import { Pill } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { useTranslation } from '../../../../i18n/useTranslation';

const STATUS_TONES = { draft: 'warning', paid: 'success' };

export function PayslipStatusPill({ status }) {
  const { t } = useTranslation('payroll');
  return <Pill label={translateEnum(t, 'statuses', status)} tone={STATUS_TONES[status]} />;
}
