import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Notice } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { listCategories } from '../../../../domain/selling/catalog';
import { useAvailableBranches } from '../../../../hooks/branches';
import { usePictureDraft } from '../../../../hooks/pictures';
import { useDeleteService, useSaveService, useServices } from '../../../../hooks/services';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BranchPricesCard } from './BranchPricesCard';
import { DetailsCard } from './DetailsCard';
import { convertToFormValues, convertToRequestBody } from './formValues';
import { PictureCard } from './PictureCard';
import { PriceCard } from './PriceCard';
import { PriceOptionsCard } from './PriceOptionsCard';
import { ServiceActions } from './ServiceActions';
import { StockCard } from './StockCard';

export function ServiceFormScreen({ route }) {
  const { t } = useTranslation('services');
  const closeWithToast = useCloseWithToast();
  const serviceId = route.params?.serviceId;
  const services = useServices();
  const branches = useAvailableBranches();
  const deleteService = useDeleteService(serviceId);
  const [isDeleting, setIsDeleting] = useState(false);
  const service = services.find(({ id }) => id === serviceId);
  const categories = listCategories(services.filter((other) => other !== service)).sort();
  const offersBranchPrices = branches.length > 1 || service?.branchPrices.length > 0;

  const defaultValues = convertToFormValues({ service, branches });
  const saveService = useSaveService(serviceId, convertToRequestBody(defaultValues, categories));
  const form = useForm({ defaultValues });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const photoDraft = usePictureDraft('item');
  const submit = useSubmit(form, async (values) => {
    await photoDraft.uploadPicture(values.pictureId);
    const { name } = await saveService.mutateAsync(convertToRequestBody(values, categories));
    closeWithToast(t('form.saved', { name }));
  });

  function handleDelete() {
    setIsDeleting(true);
    return deleteService.mutateAsync(undefined, { onError: () => setIsDeleting(false) });
  }

  return (
    <FormScreen
      businessWide
      title={t(serviceId ? `form.${type}.editTitle` : `form.${type}.newTitle`)}
      control={control}
      allowDiscard={isDeleting}
      onSubmit={submit}
    >
      {service?.archived && (
        <Notice tone="warning" icon="archive-outline" message={t('form.archivedNotice')} />
      )}
      <DetailsCard
        form={form}
        type={type}
        categories={categories}
        serviceId={saveService.recordId}
      />
      <PriceCard control={control} type={type} onSubmit={submit} />
      <PriceOptionsCard control={control} />
      {type === 'product' && <StockCard control={control} onSubmit={submit} />}
      {offersBranchPrices && <BranchPricesCard control={control} branches={branches} />}
      <PictureCard form={form} photoDraft={photoDraft} />
      {service && <ServiceActions service={service} onDelete={handleDelete} />}
    </FormScreen>
  );
}
