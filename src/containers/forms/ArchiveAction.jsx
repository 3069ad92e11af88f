import { useTranslation } from '../../i18n/useTranslation';
import { ConfirmedAction } from './ConfirmedAction';
import { useCloseWithToast } from './useCloseWithToast';

const ACTION_STYLES = {
  archive: { icon: 'archive-outline', tone: 'warning' },
  restore: { icon: 'arrow-undo-outline', tone: 'primary' },
};

/** Archives or restores `record`, with the texts under `archive` and `restore` in `namespace`. */
export function ArchiveAction({ record, namespace, onSave, ...actionProps }) {
  const { t } = useTranslation(namespace);
  const closeWithToast = useCloseWithToast();
  const actionName = record.archived ? 'restore' : 'archive';

  async function handleConfirm() {
    await onSave({ archived: !record.archived });
    closeWithToast(t(`${actionName}.done`, { name: record.name }));
  }

  return (
    <ConfirmedAction
      // Closes the dialog when the record changes, before it can show the opposite action.
      key={actionName}
      {...actionProps}
      {...ACTION_STYLES[actionName]}
      label={t(`common:${actionName}`)}
      title={t(`${actionName}.title`, { name: record.name })}
      message={t(`${actionName}.message`)}
      onConfirm={handleConfirm}
    />
  );
}
