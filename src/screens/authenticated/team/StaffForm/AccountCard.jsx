import { EmailField, FormCard, ListRow, SectionCard } from '../../../../components';
import { RULES } from '../../../../domain/limits';
import { hasPermission } from '../../../../domain/permissions';
import { useTranslation } from '../../../../i18n/useTranslation';
import { InvitationNotice } from '../shared/InvitationNotice';

export function AccountCard({ control, staff, role, sendsInvitation }) {
  const { t } = useTranslation('staff');
  const cardProps = { icon: 'key-outline', title: t('form.accountTitle') };
  const wasInvited = Boolean(staff?.email);
  const isEmailOptional = !hasPermission({ role }, 'sell') && !wasInvited;
  const emailValidators = {
    required: (email) => email.trim() !== '' || isEmailOptional,
    email: (email) => email.trim() === '' || RULES.email.validate.email(email),
  };

  if (staff?.userId) {
    return (
      <SectionCard rows {...cardProps}>
        <ListRow
          icon="checkmark-circle-outline"
          tone="success"
          title={staff.email}
          subtitle={t('form.joined')}
        />
      </SectionCard>
    );
  }
  return (
    <FormCard {...cardProps}>
      <EmailField
        control={control}
        name="email"
        hint={t(isEmailOptional ? 'form.optionalEmailHint' : 'form.emailHint')}
        autoComplete="off"
        rules={{ validate: emailValidators }}
      />
      {wasInvited && !sendsInvitation && <InvitationNotice staff={staff} />}
    </FormCard>
  );
}
