import {
  Button,
  Card,
  Column,
  FieldFrame,
  ItemGlyph,
  Row,
  Sheet,
  SwitchRow,
} from '../../../../components';
import { SwatchGrid } from '../../../../containers/pictures/SwatchGrid';
import { TonePicker } from '../../../../containers/pictures/TonePicker';
import { getItemAppearance, ITEM_GLYPHS } from '../../../../domain/selling/itemGlyphs';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { TilePreview } from './TilePreview';

/** `onChange` receives `glyph`, `color` or both. Null lets the item's name suggest the value. */
export function GlyphSheet({ item, isSuggested, onChange, onClose }) {
  const { t } = useTranslation('pictures');
  const { glyph, tone } = getItemAppearance(item);
  const { background } = useTheme().tones[tone];
  const glyphOptions = ITEM_GLYPHS.map((name) => ({
    value: name,
    label: t(`glyphs.${name}`),
    fill: background,
    content: <ItemGlyph name={name} size={22} tone={tone} />,
  }));

  function handleSuggestionChange(isOn) {
    onChange(isOn ? { glyph: null, color: null } : { glyph, color: tone });
  }

  return (
    <Sheet
      title={t('item.look')}
      toolbar={
        <Row gap="lg">
          <TilePreview item={item} />
          <Column flex>
            <SwitchRow
              title={t('item.suggested')}
              value={isSuggested}
              onChange={handleSuggestionChange}
            />
          </Column>
        </Row>
      }
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Card>
        <TonePicker value={tone} onChange={(value) => onChange({ color: value })} />
        <FieldFrame label={t('item.glyph')}>
          <SwatchGrid
            label={t('item.glyph')}
            options={glyphOptions}
            value={glyph}
            onChange={(value) => onChange({ glyph: value })}
          />
        </FieldFrame>
      </Card>
    </Sheet>
  );
}
