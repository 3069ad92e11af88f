import { View } from 'react-native';

import { getErrorMessage } from '../../../i18n/errorMessages';
import { useTranslation } from '../../../i18n/useTranslation';
import { ErrorState } from '../EmptyState/ErrorState';
import { Notice } from '../Notice/Notice';
import { ListSkeleton } from '../Skeletons/ListSkeleton';
import { useStyles } from './styles';

const DEFAULT_SKELETON = <ListSkeleton />;

/** Renders a TanStack Query result. Data that is already loaded stays visible after an error. */
export function QueryState({ query, skeleton = DEFAULT_SKELETON, padded, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data, error, refetch } = query;

  if (data === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <View style={padded && styles.padded}>{skeleton}</View>
    );
  }
  return (
    <>
      {error && (
        <View style={padded && styles.padded}>
          <Notice
            tone="warning"
            title={t('errors.staleTitle')}
            message={getErrorMessage(error, t)}
            action={{ label: t('retry'), onPress: refetch }}
          />
        </View>
      )}
      {children(data)}
    </>
  );
}
