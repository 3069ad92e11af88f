import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card, ListRow, SectionCard, Sheet } from '../../../../components';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ActivityDetail } from '../Activity/ActivityDetail';
import { ActivityRow } from '../Activity/ActivityRow';

const MAX_SHOWN_COUNT = 99;

export function FlagsCard({ flags, flagCount, branchId }) {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const [selectedEvent, setSelectedEvent] = useState(null);
  const countText = flagCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(flagCount);
  const openActivity = (flaggedOnly) => navigation.navigate('Activity', { flaggedOnly, branchId });

  return (
    <>
      {flagCount > 0 && (
        <SectionCard
          rows
          icon="alert-circle-outline"
          title={joinDetails([t('needsLook'), countText])}
          action={{ label: t('seeAll'), onPress: () => openActivity(true) }}
        >
          {flags.map((event) => (
            <ActivityRow
              key={event.id}
              showDay
              event={event}
              onPress={() => setSelectedEvent(event)}
            />
          ))}
        </SectionCard>
      )}
      <Card rows>
        {flagCount === 0 && (
          <ListRow
            icon="shield-checkmark-outline"
            tone="success"
            title={t('noFlags.title')}
            subtitle={t('noFlags.message')}
          />
        )}
        <ListRow
          icon="list-outline"
          title={t('title')}
          subtitle={t('subtitle')}
          onPress={() => openActivity(false)}
        />
      </Card>
      {selectedEvent && (
        <ActivityDetail
          event={selectedEvent}
          Frame={Sheet}
          onClose={() => setSelectedEvent(null)}
        />
      )}
    </>
  );
}
