import { useRef } from 'react';

import { pickChangedFields } from '../domain/changes';

/**
 * Returns `trackChanges(values)`, to call once per attempt to save. It returns the fields that differ
 * from `initialValues` as of the mount, or from an earlier attempt, which the server may have stored
 * even though it failed here.
 */
export function useChangeTracker(initialValues, pickChanges = pickChangedFields) {
  const earlierValuesRef = useRef(initialValues ? [initialValues] : []);

  return function trackChanges(values) {
    const changes = pickChanges(values, earlierValuesRef.current);
    earlierValuesRef.current.push(values);
    return changes;
  };
}
