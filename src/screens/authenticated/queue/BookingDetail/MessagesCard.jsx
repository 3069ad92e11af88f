import { Card, ListRow, useToast } from '../../../../components';
import { useBusiness } from '../../../../hooks/business';
import { useAdapters } from '../../../../hooks/runtime';
import { useTranslation } from '../../../../i18n/useTranslation';

const MESSAGE_NAMES = ['confirmation', 'reminder'];

export function MessagesCard({ name, phone, labels }) {
  const { t } = useTranslation('bookings');
  const { sharing } = useAdapters();
  const toast = useToast();
  const businessName = useBusiness().name;

  function openDraft(messageName) {
    const text = t(`messages.${messageName}.draft`, { ...labels, name, businessName });
    return sharing.openWhatsAppDraft({ phone, text }).catch(toast.showError);
  }

  return (
    <Card rows>
      {MESSAGE_NAMES.map((messageName) => (
        <ListRow
          key={messageName}
          icon="logo-whatsapp"
          tone="success"
          title={t(`messages.${messageName}.title`)}
          subtitle={t(phone ? 'messages.hint' : 'messages.noPhoneHint')}
          onPress={() => openDraft(messageName)}
        />
      ))}
    </Card>
  );
}
