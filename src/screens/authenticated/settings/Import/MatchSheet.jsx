import { useState } from 'react';

import { Button, Card, List, ListRow, RadioRow, Sheet } from '../../../../components';
import { formatPhone } from '../../../../domain/phone';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getRowKey } from './ImportSummary';
import { listCustomerDetails } from './previewRows';

/** `choice` is a candidate's id, null for a new customer, or undefined while unanswered. */
function MatchQuestion({ match: { rowNumber, name, phone, candidates }, choice, onChoose }) {
  const { t } = useTranslation('imports');

  return (
    <Card rows>
      <ListRow
        name={name}
        title={name}
        subtitle={joinDetails([t('rowNumber', { rowNumber }), phone && formatPhone(phone)])}
      />
      {candidates.map((candidate) => (
        <RadioRow
          key={candidate.id}
          title={t('matches.sameAs', { name: candidate.name })}
          subtitle={joinDetails(listCustomerDetails(candidate, t))}
          selected={choice === candidate.id}
          onPress={() => onChoose(candidate.id)}
        />
      ))}
      <RadioRow
        title={t('matches.newCustomer')}
        selected={choice === null}
        onPress={() => onChoose(null)}
      />
    </Card>
  );
}

/** Saves the choices together when it closes, since each new preview uploads the file again. */
export function MatchSheet({ matches, upload, onSave, onClose }) {
  const { t } = useTranslation('imports');
  const [matchChoices, setMatchChoices] = useState(upload.matchChoices);

  function getChoice({ rowNumber }) {
    const choice = matchChoices?.[rowNumber];
    return upload.createsUncertainRows ? (choice ?? null) : choice;
  }

  function saveAndClose() {
    if (matchChoices !== upload.matchChoices) onSave({ matchChoices });
    onClose();
  }

  function createUnansweredRows() {
    onSave({ matchChoices, createsUncertainRows: true });
    onClose();
  }

  return (
    <Sheet
      title={t('matches.title')}
      subtitle={t('matches.hint')}
      scroll={false}
      onClose={saveAndClose}
      footer={
        <>
          {matches.some((match) => getChoice(match) === undefined) && (
            <Button
              variant="soft"
              size="small"
              label={t('matches.createUnanswered')}
              onPress={createUnansweredRows}
            />
          )}
          <Button label={t('apply')} onPress={saveAndClose} />
        </>
      }
    >
      <List
        data={matches}
        extraData={matchChoices}
        keyExtractor={getRowKey}
        renderItem={({ item }) => (
          <MatchQuestion
            match={item}
            choice={getChoice(item)}
            onChoose={(choice) => setMatchChoices({ ...matchChoices, [item.rowNumber]: choice })}
          />
        )}
      />
    </Sheet>
  );
}
