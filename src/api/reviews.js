import { useApiMutation } from './queryHooks';

/** @typedef {import('./schema').components['schemas']['ReviewRead']} Review */

// A resolved review can change reports, shifts, transactions, customers and pay alike.
const ALL_QUERIES = [[]];

/** @param {Review} review */
export function useRecordReview(review) {
  return useApiMutation({
    request: (apiClient) => apiClient.post(`/reviews/${review.id}/record`),
    invalidates: ALL_QUERIES,
  });
}

/** @param {Review} review */
export function useDiscardReview(review) {
  return useApiMutation({
    request: (apiClient, reason) => apiClient.post(`/reviews/${review.id}/discard`, { reason }),
    invalidates: ALL_QUERIES,
  });
}
