import { useForm } from 'react-hook-form';

import { FormCard, NameField, Notice, PasswordField, useToast } from '../../../../components';
import { SaveFooter } from '../../../../containers/forms/SaveFooter';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { RULES } from '../../../../domain/limits';
import { useAccount } from '../../../../hooks/account';
import { useSessionActions } from '../../../../hooks/session';
import { useUnsentEntries } from '../../../../hooks/sync';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AccountConsequences, BusinessConsequences } from './Consequences';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const toast = useToast();
  const account = useAccount();
  const unsentCount = useUnsentEntries().length;
  const { deleteAccount } = useSessionActions();
  const form = useForm({ defaultValues: { businessName: '', password: '' } });
  const { control } = form;
  const title = t('menu.DeleteAccount.title');

  const submit = useSubmit(form, async (values) => {
    try {
      await deleteAccount(values);
    } catch (error) {
      // The user may have become the last Admin since this screen opened.
      if (error.code === 'business_name_required') await account.refetch();
      throw error;
    }
    toast.showSuccess(t('deletion.deleted'));
  });

  if (!account.data) return <LoadingScreen businessWide title={title} query={account} />;

  const businessNames = account.data.lastAdminBusinessNames;
  const deletesBusiness = businessNames.length > 0;

  return (
    <AppScreen
      businessWide
      title={title}
      footer={
        <SaveFooter
          variant="danger"
          control={control}
          submitLabel={deletesBusiness ? t('deletion.submitWithBusiness') : t('deletion.submit')}
          onSubmit={submit}
        />
      }
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={t('deletion.unsent', { count: unsentCount })}
          message={t('deletion.unsentMessage')}
          action={{
            label: t('menu.SyncStatus.title'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      )}
      {deletesBusiness ? (
        <BusinessConsequences businessNames={businessNames} />
      ) : (
        <AccountConsequences />
      )}
      <FormCard>
        {deletesBusiness && (
          <NameField
            control={control}
            name="businessName"
            label={t('auth:businessName')}
            hint={t('deletion.nameHint', { name: businessNames.join(', ') })}
            icon="storefront-outline"
            rules={RULES.required}
          />
        )}
        <PasswordField control={control} name="password" label={t('auth:password')} />
      </FormCard>
    </AppScreen>
  );
}
