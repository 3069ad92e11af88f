import { useController, useWatch } from 'react-hook-form';

import { FormCard, IconTile } from '../../../../components';
import { PictureField } from '../../../../containers/pictures/PictureField';
import { TonePicker } from '../../../../containers/pictures/TonePicker';
import { PALETTE_TONES } from '../../../../domain/palette';
import { getStaffTone } from '../../../../domain/team/staffTones';
import { useTranslation } from '../../../../i18n/useTranslation';

export function PhotoCard({ control, photoDraft }) {
  const { t } = useTranslation('pictures');
  const name = useWatch({ control, name: 'name' }).trim();
  const { value: color, onChange } = useController({ control, name: 'color' }).field;
  const tone = getStaffTone({ color });

  const renderAvatar = (pictureUri) => (
    <IconTile
      round
      name={name}
      icon={name ? undefined : 'person-outline'}
      pictureUri={pictureUri}
      tone={tone}
      size={88}
    />
  );

  return (
    <FormCard title={t('staff.title')} icon="image-outline">
      <PictureField
        control={control}
        name="pictureId"
        draft={photoDraft}
        renderPreview={renderAvatar}
      />
      <TonePicker
        value={tone}
        hint={t('staff.colorHint')}
        onChange={(newTone) => onChange(PALETTE_TONES.indexOf(newTone))}
      />
    </FormCard>
  );
}
