import { useForm, useFormState } from 'react-hook-form';

import { FormCard, NameField, SwitchField, TextField } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { PictureField } from '../../../../containers/pictures/PictureField';
import { RULES } from '../../../../domain/limits';
import { useBusiness, useUpdateBusiness } from '../../../../hooks/business';
import { usePictureDraft } from '../../../../hooks/pictures';
import { useChangeTracker } from '../../../../hooks/useChangeTracker';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ReceiptSample } from './ReceiptSample';

export function BusinessProfileScreen() {
  const { t } = useTranslation('account');
  const closeWithToast = useCloseWithToast();
  const business = useBusiness();
  const updateBusiness = useUpdateBusiness();
  const logoDraft = usePictureDraft('logo');
  const form = useForm({
    defaultValues: {
      name: business.name,
      logoId: business.logoId ?? null,
      receiptFooter: business.receiptFooter,
      sharesNotesWithBarbers: business.sharesNotesWithBarbers,
    },
  });
  const { control } = form;
  const { defaultValues } = useFormState({ control });
  const trackChanges = useChangeTracker(defaultValues);

  const submit = useSubmit(form, async (values) => {
    await logoDraft.uploadPicture(values.logoId);
    await updateBusiness.mutateAsync(trackChanges(values));
    closeWithToast(t('business.saved'));
  });

  return (
    <FormScreen
      businessWide
      title={t('menu.BusinessProfile.title')}
      control={control}
      onSubmit={submit}
    >
      <FormCard>
        <NameField
          control={control}
          name="name"
          label={t('auth:businessName')}
          icon="business-outline"
        />
        <PictureField
          control={control}
          name="logoId"
          draft={logoDraft}
          label={t('pictures:field.logo.name')}
          hint={t('pictures:logo.hint')}
        />
        <TextField
          multiline
          control={control}
          name="receiptFooter"
          label={t('business.receiptFooter')}
          placeholder={t('business.receiptFooterPlaceholder')}
          hint={t('business.receiptFooterHint')}
          icon="receipt-outline"
          rules={RULES.note}
        />
      </FormCard>
      <ReceiptSample control={control} />
      <FormCard>
        <SwitchField
          control={control}
          name="sharesNotesWithBarbers"
          label={t('queue:note.sharing')}
          hint={t('queue:note.sharingHint')}
        />
      </FormCard>
    </FormScreen>
  );
}
