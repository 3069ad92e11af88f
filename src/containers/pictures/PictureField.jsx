import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button, Column, FieldFrame, ProgressBar, Row, Text } from '../../components';
import { useField } from '../../components/forms/useField';
import { useDraftPictureUri } from '../../hooks/pictures';
import { useTranslation } from '../../i18n/useTranslation';
import { PictureFrame } from './PictureFrame';

const NOUNS_BY_KIND = { item: 'photo', staff: 'photo', logo: 'logo', qris: 'qris' };

function UploadProgress({ fraction }) {
  const { t } = useTranslation('pictures');
  const label = t('field.uploading', { percent: Math.round(fraction * 100) });

  return (
    <Column gap="xs">
      <Text variant="meta">{label}</Text>
      <ProgressBar fraction={fraction} label={label} />
    </Column>
  );
}

/**
 * Chooses or removes the picture whose id is the form's field `name`.
 *
 * @param {object} props.draft The result of `usePictureDraft`.
 * @param {Function} [props.renderPreview] `(pictureUri)` replaces the framed picture.
 */
export function PictureField({ control, name, draft, label, hint, renderPreview }) {
  const { t } = useTranslation('pictures');
  const { value: pictureId, onChange, error } = useField({ control, name });
  const { isSubmitting } = useFormState({ control });
  const pictureUri = useDraftPictureUri(draft, pictureId);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const noun = NOUNS_BY_KIND[draft.kind];
  const isPending = Boolean(pictureId) && !pictureUri;

  async function choosePicture() {
    setIsUnreadable(false);
    const pickedId = await draft.pickPicture().catch(() => setIsUnreadable(true));
    if (pickedId) onChange(pickedId);
  }

  function removePicture() {
    setIsUnreadable(false);
    onChange(null);
  }

  return (
    <FieldFrame
      label={label}
      hint={isPending ? t('field.pending') : hint}
      error={isUnreadable ? t('field.unreadable') : error}
    >
      <Row gap="lg">
        {renderPreview ? (
          renderPreview(pictureUri)
        ) : (
          <PictureFrame kind={draft.kind} pictureUri={pictureUri} isPending={isPending} />
        )}
        <Column flex gap="xs">
          <Button
            variant="soft"
            size="small"
            label={t(`field.${noun}.${pictureId ? 'change' : 'choose'}`)}
            disabled={isSubmitting}
            onPress={choosePicture}
          />
          {pictureId && (
            <Button
              variant="text"
              size="small"
              label={t(`field.${noun}.remove`)}
              disabled={isSubmitting}
              onPress={removePicture}
            />
          )}
        </Column>
      </Row>
      {draft.progress !== null && <UploadProgress fraction={draft.progress} />}
    </FieldFrame>
  );
}
