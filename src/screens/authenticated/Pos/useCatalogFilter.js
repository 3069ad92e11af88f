import { useState } from 'react';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useCart } from '../../../stores/cartHooks';

const NO_FILTER = { clientId: null, query: '', category: null };

/** Holds the search text and category for one sale: the next sale starts with the whole grid. */
export function useCatalogFilter(categories) {
  const { cartStore } = useRuntime();
  const [storedFilter, setStoredFilter] = useState(NO_FILTER);
  const filter = useCart(({ clientId }) =>
    storedFilter.clientId === clientId ? storedFilter : NO_FILTER,
  );

  function updateFilter(changes) {
    setStoredFilter({ ...filter, ...changes, clientId: cartStore.getState().cart.clientId });
  }

  return {
    query: filter.query,
    category: categories.includes(filter.category) ? filter.category : null,
    setQuery: (query) => updateFilter({ query }),
    setCategory: (category) => updateFilter({ category }),
    clearFilter: () => setStoredFilter(NO_FILTER),
  };
}
