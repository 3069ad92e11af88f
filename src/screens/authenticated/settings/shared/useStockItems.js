import { listCatalogItems } from '../../../../domain/selling/catalog';
import { useServices } from '../../../../hooks/services';
import { useStockLevels } from '../../../../hooks/stock';

/** Returns the products whose stock is tracked, each with its `stockCount` in the branch. */
export function useStockItems(branchId) {
  const services = useServices().filter((service) => service.trackStock);
  const stockLevels = useStockLevels();
  return listCatalogItems({ services, stockLevels, branchId });
}
