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
  // A service that release 1.0 pulled lacks these fields until the next sync.
  const { commissionAmount = null, cost = null, isOpenPrice = false, barberPrices = [] } = service;
  const { pictureId = null, glyph = null, color = null } = service;
  return {
    type: service.type,
    name: service.name,
    category: service.category,
    pictureId,
    glyph,
    color,
    price: service.price,
    durationMin: service.durationMin,
    commissionKind: commissionAmount === null ? 'percent' : 'amount',
    commissionPct: service.commissionPct,
    commissionAmount,
    cost,
    isOpenPrice,
    barberPrices,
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

/** Each kind has its own field, so switching kinds never reads rupiah as a percentage. */
export function getCommissionFields({ commissionKind, commissionPct, commissionAmount }) {
  return commissionKind === 'amount'
    ? { commissionPct: undefined, commissionAmount: commissionAmount || 0 }
    : { commissionPct: commissionPct || 0, commissionAmount: null };
}

export function convertToRequestBody({ pricesByBranchId, commissionKind, ...values }, categories) {
  const isProduct = values.type === 'product';
  const trackStock = isProduct && values.trackStock;
  return {
    ...values,
    category: resolveCategory(values.category, categories),
    durationMin: isProduct ? 0 : values.durationMin,
    ...getCommissionFields({ ...values, commissionKind }),
    cost: isProduct ? values.cost : null,
    trackStock,
    lowStockThreshold: trackStock ? values.lowStockThreshold : undefined,
    branchPrices: Object.entries(pricesByBranchId)
      .filter(([, price]) => price != null)
      .map(([branchId, price]) => ({ branchId, price })),
  };
}
