import { useWatch } from 'react-hook-form';

import { Notice } from '../../components';
import { filterByName } from '../../domain/text';
import { useTranslation } from '../../i18n/useTranslation';

const isInUse = (record) => !record.archived && record.active !== false;

/**
 * Points out that one of `records` other than `recordId` has the form's `name`, with the texts
 * under `duplicate` in `namespace`. It does not block saving.
 */
export function DuplicateNameNotice({ control, records, recordId, namespace }) {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });
  const matches = filterByName(records, name).filter(({ id }) => id !== recordId);

  if (matches.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="copy-outline"
      title={t(`${namespace}:duplicate.title`, { name: matches[0].name })}
      message={t(`${namespace}:duplicate.${matches.some(isInUse) ? 'message' : 'restoreHint'}`)}
    />
  );
}
