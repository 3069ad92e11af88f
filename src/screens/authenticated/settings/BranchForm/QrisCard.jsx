import { FormCard } from '../../../../components';
import { PictureField } from '../../../../containers/pictures/PictureField';
import { useTranslation } from '../../../../i18n/useTranslation';

export function QrisCard({ control, qrisDraft }) {
  const { t } = useTranslation('pictures');

  return (
    <FormCard title={t('branch.title')} icon="qr-code-outline">
      <PictureField
        control={control}
        name="qrisPictureId"
        draft={qrisDraft}
        hint={t('branch.hint')}
      />
    </FormCard>
  );
}
