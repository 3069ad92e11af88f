import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Card, Notice } from '../../../../components';
import { useCloseWithConflicts } from '../../../../containers/bookings/useCloseWithConflicts';
import { ArchiveAction } from '../../../../containers/forms/ArchiveAction';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import {
  useActiveBranch,
  useAvailableBranches,
  useBranches,
  useSaveBranch,
} from '../../../../hooks/branches';
import { usePictureDraft } from '../../../../hooks/pictures';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { OpeningHoursRow } from '../shared/OpeningHoursRow';
import { DetailsCard } from './DetailsCard';
import { DrawerCard } from './DrawerCard';
import { convertToFormValues, convertToRequestBody, createFormValues } from './formValues';
import { LocationCard } from './LocationCard';
import { QrisCard } from './QrisCard';
import { UnassignedStaffNotice } from './UnassignedStaffNotice';

export function BranchFormScreen({ route }) {
  const { t } = useTranslation('branches');
  const branchId = route.params?.branchId;
  const branch = useBranches().find(({ id }) => id === branchId);
  const hasOtherBranch = useAvailableBranches().some(({ id }) => id !== branchId);
  const activeBranch = useActiveBranch();
  const defaultValues = branch
    ? convertToFormValues(branch)
    : createFormValues(activeBranch.timeZone);
  const saveBranch = useSaveBranch(branchId, convertToRequestBody(defaultValues));
  const closeWithConflicts = useCloseWithConflicts({ branch: saveBranch.recordId });
  const archiveBranch = useSaveBranch(branchId);

  // Fixed at mount, so that saving the location does not reorder the cards.
  const [isLocationFirst] = useState(branch?.lat === null);
  const form = useForm({ defaultValues });
  const qrisDraft = usePictureDraft('qris');
  const submit = useSubmit(form, async (values) => {
    await qrisDraft.uploadPicture(values.qrisPictureId);
    const { name } = await saveBranch.mutateAsync(convertToRequestBody(values));
    await closeWithConflicts(t('form.saved', { name }));
  });
  const locationCard = <LocationCard form={form} onSubmit={submit} />;

  return (
    <FormScreen
      businessWide
      title={t(branch ? 'form.editTitle' : 'form.newTitle')}
      control={form.control}
      onSubmit={submit}
    >
      {branch?.archived && (
        <Notice tone="warning" icon="archive-outline" message={t('form.archivedNotice')} />
      )}
      {isLocationFirst && locationCard}
      <DetailsCard control={form.control} branch={branch} branchId={saveBranch.recordId} />
      {!isLocationFirst && locationCard}
      <DrawerCard control={form.control} branch={branch} />
      <QrisCard control={form.control} qrisDraft={qrisDraft} />
      {branch && (
        <Card rows>
          <OpeningHoursRow branch={branch} />
        </Card>
      )}
      {branch && hasOtherBranch && (
        <ArchiveAction record={branch} namespace="branches" onSave={archiveBranch.mutateAsync}>
          {!branch.archived && <UnassignedStaffNotice branch={branch} />}
        </ArchiveAction>
      )}
    </FormScreen>
  );
}
