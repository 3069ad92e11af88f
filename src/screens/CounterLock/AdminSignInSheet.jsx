import { useForm } from 'react-hook-form';

import { EmailField, Notice, PasswordField, Sheet } from '../../components';
import { SaveFooter } from '../../containers/forms/SaveFooter';
import { useCounterActions } from '../../hooks/devices';
import { useSubmit } from '../../hooks/useSubmit';
import { useTranslation } from '../../i18n/useTranslation';

export function AdminSignInSheet({ onClose }) {
  const { t } = useTranslation('counter');
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { control } = form;
  const submit = useSubmit(form, useCounterActions().leaveCounter);

  return (
    <Sheet
      title={t('adminSignIn.title')}
      footer={
        <SaveFooter control={control} submitLabel={t('auth:signIn.title')} onSubmit={submit} />
      }
      onClose={onClose}
    >
      <Notice tone="warning" message={t('adminSignIn.message')} />
      <EmailField control={control} name="email" />
      <PasswordField
        control={control}
        name="password"
        label={t('auth:password')}
        onSubmit={submit}
      />
    </Sheet>
  );
}
