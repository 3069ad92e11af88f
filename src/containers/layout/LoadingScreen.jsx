import { ErrorState, SummarySkeleton } from '../../components';
import { AppScreen } from './AppScreen';

/** A detail screen whose `query` has no data yet: a skeleton, or the error with Retry. */
export function LoadingScreen({ query: { error, refetch }, Frame = AppScreen, ...screenProps }) {
  return (
    <Frame {...screenProps}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SummarySkeleton />}
    </Frame>
  );
}
