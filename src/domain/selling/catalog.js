import { compareNames, matchesSearch } from '../text';
import { suggestGlyph } from './itemGlyphs';
import { getBranchPrice } from './pricing';

const KIND_ORDER = ['haircut', 'shave', 'treatment', 'coloring', 'product'];

function compareItems(first, second) {
  const kindDifference = KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind);
  return kindDifference || compareNames(first, second);
}

/** Returns what the branch sells, with its own price and stock. Untracked `stockCount` is null. */
export function listCatalogItems({ services, stockLevels, branchId }) {
  const branchLevels = stockLevels.filter((level) => level.branchId === branchId);
  const stockCounts = new Map(branchLevels.map((level) => [level.serviceId, level.quantity]));
  return services
    .filter((service) => !service.archived)
    .map((service) => ({
      ...service,
      kind: suggestGlyph(service).kind,
      price: getBranchPrice(service, branchId),
      stockCount: service.trackStock ? (stockCounts.get(service.id) ?? 0) : null,
    }))
    .sort(compareItems);
}

export function isLowOnStock({ stockCount, lowStockThreshold }) {
  return stockCount !== null && stockCount <= (lowStockThreshold ?? 0);
}

export function listCategories(items) {
  return [...new Set(items.map((item) => item.category).filter(Boolean))];
}

/** A null `category` matches every item. */
export function filterCatalogItems(items, { query, category }) {
  const categoryItems = items.filter((item) => category === null || item.category === category);
  if (query === '') return categoryItems;
  return categoryItems.filter((item) => matchesSearch(`${item.name} ${item.category}`, query));
}
