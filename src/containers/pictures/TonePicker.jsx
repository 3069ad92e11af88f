import { FieldFrame, Icon } from '../../components';
import { PALETTE_TONES } from '../../domain/palette';
import { useTranslation } from '../../i18n/useTranslation';
import { useTheme } from '../../theme';
import { SwatchGrid } from './SwatchGrid';

/** Chooses an entry of `PALETTE_TONES`. */
export function TonePicker({ value, hint, onChange }) {
  const { t } = useTranslation('pictures');
  const { tones } = useTheme();
  const options = PALETTE_TONES.map((tone) => ({
    value: tone,
    label: t(`tones.${tone}`),
    fill: tones[tone].color,
    content: tone === value && <Icon name="checkmark" color="onPrimary" />,
  }));

  return (
    <FieldFrame label={t('color')} hint={hint}>
      <SwatchGrid label={t('color')} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
