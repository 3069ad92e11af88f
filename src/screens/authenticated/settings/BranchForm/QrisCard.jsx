import { useTranslation } from 'react-i18next';

import { FormCard } from '../../../../components';
import { PictureField } from '../../../../containers/pictures/PictureField';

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
