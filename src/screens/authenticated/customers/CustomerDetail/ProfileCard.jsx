import { useState } from 'react';

import { Card, Column, IconButton, IconTile, Notice, Row, Text } from '../../../../components';
import { formatPhone } from '../../../../domain/phone';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CustomerMessageSheet } from '../shared/CustomerMessageSheet';

const MAX_HEADING_LENGTH = 30;

export function ProfileCard({ customer }) {
  const { t } = useTranslation('customers');
  const [isMessaging, setIsMessaging] = useState(false);
  const { name, phone, notes } = customer;

  return (
    <Card>
      <Row gap="md">
        <IconTile name={name} size={56} />
        <Column flex gap="none">
          <Text role="heading" variant={name.length > MAX_HEADING_LENGTH ? 'label' : 'heading'}>
            {name}
          </Text>
          <Text selectable variant="meta">
            {phone ? formatPhone(phone) : t('noPhone')}
          </Text>
        </Column>
        {phone && (
          <IconButton
            icon="logo-whatsapp"
            tone="success"
            accessibilityLabel={t('message.open', { name })}
            onPress={() => setIsMessaging(true)}
          />
        )}
      </Row>
      {notes !== '' && <Notice tone="primary" icon="cut-outline" message={notes} />}
      {isMessaging && (
        <CustomerMessageSheet customer={customer} onClose={() => setIsMessaging(false)} />
      )}
    </Card>
  );
}
