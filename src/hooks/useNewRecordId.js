import { useState } from 'react';

import { useAdapters } from './runtime';

/** Returns one id per mount, so that a retry or a second tap on Save creates no duplicate. */
export function useNewRecordId() {
  const adapters = useAdapters();
  const [id] = useState(() => adapters.createId());
  return id;
}
