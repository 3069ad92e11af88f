import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, TextField, useToast } from '../../../../components';
import { SaveSheet } from '../../../../containers/forms/SaveSheet';
import { RULES } from '../../../../domain/limits';
import { useHaircutNote, useSaveHaircutNote } from '../../../../hooks/haircutNotes';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TicketSheet } from './TicketSheet';

function NoteSheet({ ticket, notes, onClose }) {
  const { t } = useTranslation('queue');
  const toast = useToast();
  const saveNote = useSaveHaircutNote(ticket.id);
  const form = useForm({ defaultValues: { notes } });

  const submit = useSubmit(form, async (values) => {
    await saveNote.mutateAsync(values);
    toast.showSuccess(t('note.saved'));
    onClose();
  });

  return (
    <SaveSheet title={ticket.name} control={form.control} onSubmit={submit} onClose={onClose}>
      <TextField
        autoFocus
        multiline
        control={form.control}
        name="notes"
        label={t('note.label')}
        hint={t('note.hint')}
        icon="cut-outline"
        rules={RULES.note}
      />
    </SaveSheet>
  );
}

/** Adds the haircut note's form, since a barber cannot open the customer's record. */
export function BarberTicketSheet({ ticket, actions = [], onClose }) {
  const { t } = useTranslation('queue');
  const notes = useHaircutNote(ticket);
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return <NoteSheet ticket={ticket} notes={notes} onClose={() => setIsEditing(false)} />;
  }
  return (
    <TicketSheet ticket={ticket} actions={actions} onClose={onClose}>
      {notes !== null && (
        <Button
          variant="soft"
          icon="create-outline"
          label={t(notes ? 'note.edit' : 'note.add')}
          onPress={() => setIsEditing(true)}
        />
      )}
    </TicketSheet>
  );
}
