import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { isPermanentClientError } from '../api/errors';
import { sortNewestFirst } from '../domain/history';
import { useLocalRecords } from './records';
import { useApiMutation, useApiQuery } from './requests';

/** @typedef {import('../api/schema').components['schemas']['ReviewRead']} Review */

// A resolved review can change reports, shifts, transactions, customers and pay alike.
const ALL_QUERIES = [[]];

const putReview = (records, review) => records.putRecord('reviews', review);

/** With `rejectDuplicate`, the server rejects a sale whose ticket is already paid. */
function requestRecording(apiClient, { id }, { rejectDuplicate }) {
  return apiClient.post(`/reviews/${id}/record`, undefined, { params: { rejectDuplicate } });
}

/** @param {Review} review */
export function useRecordReview(review) {
  return useApiMutation({
    request: (apiClient, options) => requestRecording(apiClient, review, options),
    applyResponse: putReview,
    invalidates: ALL_QUERIES,
  });
}

/** Other errors, such as a timeout, would hit every later request too. */
const isEntryError = (error) => isPermanentClientError(error) || error.status === 500;

/**
 * Records `reviews` in order, each in its own request. `recordReviews` resolves with the errors of
 * those that the server rejected, by review id, and can be repeated safely.
 *
 * @param {Review[]} reviews
 */
export function useRecordReviews(reviews) {
  const queryClient = useQueryClient();
  const [finishedCount, setFinishedCount] = useState(0);
  const recordReview = useApiMutation({
    request: (apiClient, review) => requestRecording(apiClient, review, { rejectDuplicate: true }),
    applyResponse: putReview,
  });

  async function recordEachReview() {
    const errors = new Map();
    for (const [index, review] of reviews.entries()) {
      setFinishedCount(index);
      try {
        await recordReview.mutateAsync(review);
      } catch (error) {
        if (!isEntryError(error)) throw error;
        errors.set(review.id, error);
      }
    }
    return errors;
  }

  const { mutateAsync, isPending } = useMutation({
    mutationFn: recordEachReview,
    onSettled: () => queryClient.invalidateQueries(),
  });
  return { recordReviews: mutateAsync, isRecording: isPending, finishedCount };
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
  return sortNewestFirst(reviews);
}

/** Fetches a review with its payload, which a pull omits if it is large and resolved. */
export function useFullReview(reviewId) {
  return useApiQuery({ queryKey: ['reviews', reviewId], path: `/reviews/${reviewId}` });
}

export function usePendingReviewCount() {
  return useLocalRecords('reviews').filter((review) => review.status === 'pending').length;
}
