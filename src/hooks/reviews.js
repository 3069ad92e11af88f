import { useMemo } from 'react';

import { sortNewestFirst } from '../domain/history';
import { useLocalRecords } from './records';
import { useApiMutation } from './requests';

/** @typedef {import('../api/schema').components['schemas']['ReviewRead']} Review */

// A resolved review can change reports, shifts, transactions, customers and pay alike.
const ALL_QUERIES = [[]];

const putReview = (records, review) => records.putRecord('reviews', review);

/** @param {Review} review */
export function useRecordReview(review) {
  return useApiMutation({
    request: (apiClient) => apiClient.post(`/reviews/${review.id}/record`),
    applyResponse: putReview,
    invalidates: ALL_QUERIES,
  });
}

/** @param {Review} review */
export function useDiscardReview(review) {
  return useApiMutation({
    request: (apiClient, reason) => apiClient.post(`/reviews/${review.id}/discard`, { reason }),
    applyResponse: putReview,
    invalidates: ALL_QUERIES,
  });
}

/** Returns the user's own reviews, or all of them for an Admin, newest first. */
export function useReviews() {
  const reviews = useLocalRecords('reviews');
  return useMemo(() => sortNewestFirst(reviews), [reviews]);
}

export function usePendingReviewCount() {
  return useLocalRecords('reviews').filter((review) => review.status === 'pending').length;
}
