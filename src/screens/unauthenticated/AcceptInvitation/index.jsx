import { useForm } from 'react-hook-form';

import { DiscardGuard, EmailField, FormCard, PasswordField } from '../../../components';
import { LIMITS } from '../../../domain/limits';
import { useSessionActions } from '../../../hooks/session';
import { useSubmit } from '../../../hooks/useSubmit';
import { useClaimEmail } from '../../../hooks/account';
import { useTranslation } from '../../../i18n/useTranslation';
import { AuthFormScreen } from '../shared/AuthFormScreen';
import { OwnershipSheet } from '../shared/OwnershipSheet';
import { useOwnershipQuestion } from '../shared/useOwnershipQuestion';
import { CodeField } from '../../../containers/account/CodeField';

export function AcceptInvitationScreen({ route }) {
  const { t } = useTranslation('auth');
  const { acceptInvitation } = useSessionActions();
  const claimEmail = useClaimEmail();
  const { question, askOwnership } = useOwnershipQuestion();
  const form = useForm({
    defaultValues: { email: route.params?.email ?? '', invitationCode: '', password: '' },
  });
  const { control } = form;

  const submit = useSubmit(form, async (values) => {
    try {
      await acceptInvitation(values);
    } catch (error) {
      const businessName = error.details?.unverifiedBusinessName;
      if (!businessName || (await askOwnership(businessName)) !== 'notMine') throw error;
      const { email, invitationCode, password } = values;
      await claimEmail.mutateAsync({ email, code: invitationCode, password });
      await acceptInvitation(values);
    }
  });

  return (
    <AuthFormScreen
      title={t('invitation.title')}
      icon="mail-open-outline"
      introduction={t('invitation.introduction')}
      control={control}
      submitLabel={t('invitation.submit')}
      onSubmit={submit}
    >
      <DiscardGuard control={control} />
      <FormCard>
        <EmailField control={control} name="email" />
        <CodeField control={control} name="invitationCode" label={t('invitation.code')} />
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('password')}
          hint={t('invitation.passwordHint', { limit: LIMITS.minPasswordLength })}
          onSubmit={submit}
        />
      </FormCard>
      <OwnershipSheet question={question} />
    </AuthFormScreen>
  );
}
