import { useState } from 'react';

import { useCart, useCartGetter } from '../../../../hooks/cart';

const NO_FILTER = { clientId: null, query: '', category: null };

/** Holds the search text and category for one sale: the next sale starts with the whole grid. */
export function useCatalogFilter(categories) {
  const getCart = useCartGetter();
  const [storedFilter, setStoredFilter] = useState(NO_FILTER);
  const filter = useCart(({ clientId }) =>
    storedFilter.clientId === clientId ? storedFilter : NO_FILTER,
  );

  function updateFilter(changes) {
    setStoredFilter({ ...filter, ...changes, clientId: getCart().clientId });
  }

  return {
    query: filter.query,
    category: categories.includes(filter.category) ? filter.category : null,
    setQuery: (query) => updateFilter({ query }),
    setCategory: (category) => updateFilter({ category }),
    clearFilter: () => setStoredFilter(NO_FILTER),
  };
}
