import { useForm } from 'react-hook-form';

import { FormCard, Notice } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { PictureField } from '../../../../containers/pictures/PictureField';
import { pickLinkedChanges } from '../../../../domain/changes';
import { useAvailableBranches } from '../../../../hooks/branches';
import { useBusiness, useUpdateBusiness } from '../../../../hooks/business';
import { usePictureDraft } from '../../../../hooks/pictures';
import { useChangeTracker } from '../../../../hooks/useChangeTracker';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BankCard } from './BankCard';
import { BANK_FIELD_NAMES, convertToFormValues, convertToRequestBody } from './formValues';

/** Sends the account whole, so that two Admins' edits never pair one bank with another's number. */
const pickChanges = (values, earlierValues) =>
  pickLinkedChanges(values, earlierValues, BANK_FIELD_NAMES);

function OwnQrisNotice() {
  const { t } = useTranslation('pictures');
  const branches = useAvailableBranches().filter((branch) => branch.qrisPictureId);
  const names = branches.map((branch) => branch.name).join(', ');

  return branches.length > 0 && <Notice message={t('details.ownQris', { names })} />;
}

export function PaymentDetailsScreen() {
  const { t } = useTranslation('pictures');
  const closeWithToast = useCloseWithToast();
  const updateBusiness = useUpdateBusiness();
  const qrisDraft = usePictureDraft('qris');
  const defaultValues = convertToFormValues(useBusiness());
  const form = useForm({ defaultValues });
  const { control } = form;
  const trackChanges = useChangeTracker(convertToRequestBody(defaultValues), pickChanges);

  const submit = useSubmit(form, async (values) => {
    await qrisDraft.uploadPicture(values.qrisPictureId);
    await updateBusiness.mutateAsync(trackChanges(convertToRequestBody(values)));
    closeWithToast(t('details.saved'));
  });

  return (
    <FormScreen
      businessWide
      title={t('account:menu.PaymentDetails.title')}
      control={control}
      onSubmit={submit}
    >
      <FormCard title={t('common:methods.qris')} icon="qr-code-outline">
        <PictureField
          control={control}
          name="qrisPictureId"
          draft={qrisDraft}
          hint={t('details.qrisHint')}
        />
        <OwnQrisNotice />
      </FormCard>
      <BankCard control={control} onSubmit={submit} />
    </FormScreen>
  );
}
