import { ReviewDetailScreen } from '../../screens/authenticated/sync/ReviewDetail';
import { ReviewsScreen } from '../../screens/authenticated/sync/Reviews';
import { SyncStatusScreen } from '../../screens/authenticated/sync/SyncStatus';

export const SYNC_SCREENS = {
  ReviewDetail: ReviewDetailScreen,
  Reviews: ReviewsScreen,
  SyncStatus: SyncStatusScreen,
};
