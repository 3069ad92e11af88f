import { useState } from 'react';

import { Card, ListRow } from '../../../../components';
import { useIsOnline } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { DuplicateSheet } from './DuplicateSheet';
import { MergeDialog } from './MergeDialog';

export function MergeAction({ customer }) {
  const { t } = useTranslation('customers');
  const isOnline = useIsOnline();
  const [isChoosing, setIsChoosing] = useState(false);
  // Copies from the time of the choice. After a lost response, `customer` already includes both.
  const [pair, setPair] = useState(null);

  function selectDuplicate(duplicate) {
    setIsChoosing(false);
    setPair({ customer, duplicate });
  }

  return (
    <>
      <Card rows>
        <ListRow
          icon="git-merge-outline"
          title={t('merge.action')}
          subtitle={t(isOnline ? 'merge.hint' : 'merge.offline')}
          disabled={!isOnline}
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      {isChoosing && (
        <DuplicateSheet
          customer={customer}
          onSelect={selectDuplicate}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {pair && <MergeDialog {...pair} onClose={() => setPair(null)} />}
    </>
  );
}
