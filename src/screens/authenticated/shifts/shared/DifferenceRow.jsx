import { AmountHighlight } from '../../../../components';
import { classifyCashDifference } from '../../../../domain/shifts/shiftSummary';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { DIFFERENCE_TONES } from './shiftStyles';

export function DifferenceRow({ cashDifference }) {
  const { t } = useTranslation('shifts');
  const kind = classifyCashDifference(cashDifference);

  return (
    <AmountHighlight
      tone={DIFFERENCE_TONES[kind]}
      label={joinDetails([t('drawer.difference'), t(`differences.${kind}`)])}
      amount={cashDifference}
    />
  );
}
