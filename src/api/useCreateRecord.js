import { useState } from 'react';

import { useAdapters } from '../runtime/RuntimeContext';
import { useApiMutation } from './queryHooks';

/** Creates one record per mount: every attempt sends the same id, so a retry adds no duplicate. */
export function useCreateRecord(path, invalidates) {
  const adapters = useAdapters();
  const [id] = useState(() => adapters.createId());

  return useApiMutation({
    request: (apiClient, values) => apiClient.post(path, { id, ...values }),
    invalidates,
  });
}
