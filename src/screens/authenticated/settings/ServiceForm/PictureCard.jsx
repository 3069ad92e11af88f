import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Column, Divider, ListRow, SectionCard } from '../../../../components';
import { ItemThumbnail } from '../../../../containers/pictures/ItemPicture';
import { PictureField } from '../../../../containers/pictures/PictureField';
import { useTranslation } from '../../../../i18n/useTranslation';
import { GlyphSheet } from './GlyphSheet';
import { TilePreview } from './TilePreview';

export function PictureCard({ form: { control, setValue }, photoDraft }) {
  const { t } = useTranslation('pictures');
  const item = useWatch({ control });
  const [isChoosingGlyph, setIsChoosingGlyph] = useState(false);
  const isSuggested = item.glyph === null && item.color === null;

  function changeAppearance(changes) {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name, value, { shouldDirty: true });
    }
  }

  return (
    <SectionCard title={t('item.title')} icon="image-outline">
      <PictureField
        control={control}
        name="pictureId"
        draft={photoDraft}
        renderPreview={(pictureUri) => <TilePreview item={item} draftUri={pictureUri} />}
      />
      {!item.pictureId && (
        <Column gap="none">
          <Divider />
          <ListRow
            leading={<ItemThumbnail item={item} />}
            title={t('item.look')}
            subtitle={t(isSuggested ? 'item.suggested' : 'item.chosen')}
            onPress={() => setIsChoosingGlyph(true)}
          />
        </Column>
      )}
      {isChoosingGlyph && (
        <GlyphSheet
          item={item}
          isSuggested={isSuggested}
          onChange={changeAppearance}
          onClose={() => setIsChoosingGlyph(false)}
        />
      )}
    </SectionCard>
  );
}
