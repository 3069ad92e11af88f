import { Pill } from '../../../../components';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { useTranslation } from '../../../../i18n/useTranslation';

const STATUS_STYLES = {
  open: { tone: 'warning' },
  dismissed: { tone: 'neutral' },
  resolved: { tone: 'success' },
};

export function FlagPill({ status }) {
  const { t } = useTranslation();

  return (
    <Pill
      tone={getEnumStyle(STATUS_STYLES, status).tone}
      label={translateEnum(t, 'activity:flagStatuses', status)}
    />
  );
}
