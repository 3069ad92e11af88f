import { useEffect, useEffectEvent, useRef } from 'react';

import { useToast } from '../../../../components';
import { useLocalRecords } from '../../../../hooks/records';
import { useAdapters } from '../../../../hooks/runtime';

const MAX_MESSAGE_COUNT = 3;

/**
 * Whenever `collection` changes, shows the messages that `describeChange(record, previousRecord)`
 * returns. A new record has no `previousRecord`.
 */
export function useChangeNotice(collection, describeChange) {
  const toast = useToast();
  const { haptics } = useAdapters();
  const records = useLocalRecords(collection);
  const previousRecordsRef = useRef(records);

  const announceChanges = useEffectEvent((previousRecords) => {
    const previousById = new Map(previousRecords.map((record) => [record.id, record]));
    const messages = records.flatMap(
      (record) => describeChange(record, previousById.get(record.id)) ?? [],
    );
    if (messages.length === 0) return;
    toast.showInfo(messages.slice(-MAX_MESSAGE_COUNT).join('\n'));
    // The toast's own haptic is too faint for a phone in a pocket.
    haptics.signalSuccess();
  });

  useEffect(() => {
    if (records !== previousRecordsRef.current) announceChanges(previousRecordsRef.current);
    previousRecordsRef.current = records;
  }, [records]);
}
