import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import {
  ChipRow,
  FormCard,
  Notice,
  SwitchField,
  TextField,
  useToast,
} from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { LIMITS } from '../../../../domain/limits';
import { suggestSlug } from '../../../../domain/queue/pageLinks';
import { useAvailableBranches, useRecordBranch, useSaveBranch } from '../../../../hooks/branches';
import { useBusiness } from '../../../../hooks/business';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SharingCard } from './SharingCard';

function PublishingForm({ branch, onBranchChange, navigation }) {
  const { t } = useTranslation('pages');
  const toast = useToast();
  const business = useBusiness();
  const branches = useAvailableBranches();
  const { publicSlug, allowsOnlineBooking } = branch;
  const saveBranch = useSaveBranch(branch.id, { publicSlug, allowsOnlineBooking });
  const form = useForm({
    defaultValues: {
      isPublished: Boolean(publicSlug),
      publicSlug: publicSlug ?? suggestSlug(business, branch),
      allowsOnlineBooking,
    },
  });
  const { control } = form;
  const formState = useFormState({ control });
  const draft = useWatch({ control });

  const submit = useSubmit(form, async (values) => {
    const savedBranch = await saveBranch.mutateAsync({
      publicSlug: values.isPublished ? values.publicSlug : null,
      allowsOnlineBooking: values.allowsOnlineBooking,
    });
    form.reset({ ...values, publicSlug: savedBranch.publicSlug ?? values.publicSlug });
    toast.showSuccess(t(values.isPublished ? 'published' : 'unpublished'));
  });

  return (
    <FormScreen
      title={t('account:menu.CustomerPage.title')}
      subtitle={[branch.name, business.name]}
      control={control}
      onSubmit={submit}
    >
      {branches.length > 1 && (
        <ChipRow
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={branch.id}
          onChange={formState.isDirty ? () => toast.showInfo(t('saveFirst')) : onBranchChange}
        />
      )}
      <FormCard>
        <SwitchField
          control={control}
          name="isPublished"
          label={t('publish')}
          hint={t('publishHint')}
        />
        {draft.isPublished && (
          <>
            <TextField
              control={control}
              name="publicSlug"
              label={t('address')}
              hint={t(publicSlug ? 'addressChangeHint' : 'addressHint')}
              icon="link-outline"
              autoCapitalize="none"
              autoCorrect={false}
              rules={{ required: true, maxLength: LIMITS.maxSlugLength }}
            />
            <SwitchField
              control={control}
              name="allowsOnlineBooking"
              label={t('booking')}
              hint={t('bookingHint')}
            />
          </>
        )}
        {draft.isPublished && branch.openingHours.length === 0 && (
          <Notice
            tone="warning"
            message={t('noHours')}
            action={{
              label: t('setHours'),
              onPress: () => navigation.navigate('BranchForm', { branchId: branch.id }),
            }}
          />
        )}
      </FormCard>
      {publicSlug && <SharingCard branch={branch} />}
    </FormScreen>
  );
}

export function CustomerPageScreen({ navigation }) {
  const [branchId, setBranchId] = useState(null);
  const branch = useRecordBranch(branchId);

  return (
    <PublishingForm
      key={branch.id}
      branch={branch}
      navigation={navigation}
      onBranchChange={setBranchId}
    />
  );
}
