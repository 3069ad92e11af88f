import { useState } from 'react';

import { useCart } from '../../../stores/cartHooks';

const NO_FILTER = { clientId: null, query: '', category: null };

/** Holds the search text and category for one sale: the next sale starts with the whole grid. */
export function useCatalogFilter(categories) {
  const clientId = useCart((cart) => cart.clientId);
  const [storedFilter, setStoredFilter] = useState(NO_FILTER);
  const filter = storedFilter.clientId === clientId ? storedFilter : NO_FILTER;

  return {
    query: filter.query,
    category: categories.includes(filter.category) ? filter.category : null,
    setQuery: (query) => setStoredFilter({ ...filter, clientId, query }),
    setCategory: (category) => setStoredFilter({ ...filter, clientId, category }),
    clearFilter: () => setStoredFilter(NO_FILTER),
  };
}
