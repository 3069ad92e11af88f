import { ReviewDetailScreen } from '../../screens/authenticated/ReviewDetail';
import { ReviewsScreen } from '../../screens/authenticated/Reviews';
import { SyncStatusScreen } from '../../screens/authenticated/SyncStatus';

export const tabScreens = {};

export const stackScreens = {
  SyncStatus: SyncStatusScreen,
  Reviews: ReviewsScreen,
  ReviewDetail: ReviewDetailScreen,
};
