import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

/** `email` is null after the mailbox's owner has claimed the address. */
export function VerificationNotice({ email }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  if (!email) {
    return (
      <Notice
        tone="danger"
        title={t('email.missingTitle')}
        message={t('email.missingMessage')}
        action={{ label: t('email.add'), onPress: () => navigation.navigate('ChangeEmail') }}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="mail-unread-outline"
      title={t('verification.noticeTitle')}
      message={t('verification.noticeMessage')}
      action={{ label: t('verification.title'), onPress: () => navigation.navigate('VerifyEmail') }}
    />
  );
}
