export const SYNC_SCREENS = {
  ReviewDetail: () => require('../../screens/authenticated/sync/ReviewDetail').ReviewDetailScreen,
  Reviews: () => require('../../screens/authenticated/sync/Reviews').ReviewsScreen,
  SyncStatus: () => require('../../screens/authenticated/sync/SyncStatus').SyncStatusScreen,
};
