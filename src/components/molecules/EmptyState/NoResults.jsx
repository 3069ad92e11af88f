import { useTranslation } from '../../../i18n/useTranslation';
import { Button } from '../../atoms/Button/Button';
import { EmptyState } from './EmptyState';

export function NoResults({ query, onClear, action }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      compact
      icon="search-outline"
      title={t('noResults.title', { query: query.trim() })}
      message={t('noResults.message')}
      action={action}
    >
      <Button variant="text" size="small" label={t('noResults.clear')} onPress={onClear} />
    </EmptyState>
  );
}
