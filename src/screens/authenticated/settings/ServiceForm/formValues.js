const NEW_SERVICE = {
  type: 'service',
  name: '',
  category: '',
  price: null,
  durationMin: 30,
  commissionPct: null,
  trackStock: false,
  lowStockThreshold: 3,
  branchPrices: [],
};

export function convertToFormValues({ service = NEW_SERVICE, branches }) {
  return {
    type: service.type,
    name: service.name,
    category: service.category,
    price: service.price,
    durationMin: service.durationMin,
    commissionPct: service.commissionPct,
    trackStock: service.trackStock,
    lowStockThreshold: service.lowStockThreshold,
    pricesByBranchId: Object.fromEntries([
      ...branches.map(({ id }) => [id, null]),
      ...service.branchPrices.map(({ branchId, price }) => [branchId, price]),
    ]),
  };
}

/** Returns the spelling that `categories` already has, so that "hair" and "Hair" share one chip. */
function resolveCategory(text, categories) {
  const category = text.trim();
  return categories.find((known) => known.toLowerCase() === category.toLowerCase()) ?? category;
}

export function convertToRequestBody({ pricesByBranchId, ...values }, categories) {
  const isProduct = values.type === 'product';
  const trackStock = isProduct && values.trackStock;
  return {
    ...values,
    category: resolveCategory(values.category, categories),
    durationMin: isProduct ? 0 : values.durationMin,
    commissionPct: values.commissionPct ?? 0,
    trackStock,
    lowStockThreshold: trackStock ? values.lowStockThreshold : undefined,
    branchPrices: Object.entries(pricesByBranchId)
      .filter(([, price]) => price != null)
      .map(([branchId, price]) => ({ branchId, price })),
  };
}
