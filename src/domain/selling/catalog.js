import { compareNames, matchesSearch } from '../text';
import { getBranchPrice } from './pricing';

// Categories are free text, so a service's kind is inferred from English and Indonesian keywords.
const KIND_PATTERNS = [
  ['coloring', /colou?r|bleach|highlight|warna|semir|\bcat\b/i],
  ['shave', /shav|beard|jenggot|janggut|kumis|brewok|kerok/i],
  ['haircut', /cut|fade|potong|pangkas|cukur|gunting/i],
  ['treatment', /treat|wash|bath|\bspa\b|mask|massage|facial|rawat|keramas|cuci|pijat/i],
];
const KIND_ORDER = ['haircut', 'shave', 'treatment', 'coloring', 'product'];

function findKind(text) {
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Returns an entry of `KIND_ORDER`. It decides a tile's icon and position, never an amount. */
export function getServiceKind(service) {
  if (service.type === 'product') return 'product';
  return findKind(service.name) ?? findKind(service.category) ?? 'haircut';
}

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
      kind: getServiceKind(service),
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
  return items.filter(
    (item) =>
      (category === null || item.category === category) &&
      matchesSearch(`${item.name} ${item.category}`, query),
  );
}
