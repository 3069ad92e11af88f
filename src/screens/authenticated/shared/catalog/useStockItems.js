import { listCatalogItems } from '../../../../domain/catalog';
import { useServices, useStockLevels } from '../../../../stores/recordHooks';

/** Returns the products whose stock is tracked, each with its `stockCount` in the branch. */
export function useStockItems(branchId) {
  const services = useServices().filter((service) => service.trackStock);
  const stockLevels = useStockLevels();
  return listCatalogItems({ services, stockLevels, branchId });
}
