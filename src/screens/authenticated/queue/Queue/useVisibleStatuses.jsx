import { useState } from 'react';

import { Button } from '../../../../components';
import { FINISHED_STATUSES, isTicketFinished } from '../../../../domain/queue/queue';
import { useTranslation } from '../../../../i18n/useTranslation';

const ACTIVE_STATUSES = ['in_service', 'called', 'waiting', 'unknown'];

/** Returns the `statuses` to show, in order, and the `toggle` button that adds the finished ones. */
export function useVisibleStatuses(tickets) {
  const { t } = useTranslation('queue');
  const [showsFinished, setShowsFinished] = useState(false);
  const finishedCount = tickets.filter(isTicketFinished).length;

  return {
    statuses: showsFinished ? [...ACTIVE_STATUSES, ...FINISHED_STATUSES] : ACTIVE_STATUSES,
    toggle: finishedCount > 0 && (
      <Button
        variant="text"
        size="small"
        label={showsFinished ? t('hideFinished') : t('showFinished', { finishedCount })}
        trailingIcon={showsFinished ? 'chevron-up' : 'chevron-down'}
        onPress={() => setShowsFinished(!showsFinished)}
      />
    ),
  };
}
