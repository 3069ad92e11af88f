import { Notice } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { listCatalogItems } from '../../../../domain/selling/catalog';
import { calculateCommission, selectCommissionRate } from '../../../../domain/selling/commission';
import { useServices } from '../../../../hooks/services';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Shows what the override in `terms` pays on one of the shop's services and one of its products. */
export function OverrideExample({ terms }) {
  const { t } = useTranslation('staff');
  const services = useServices().filter((service) => service.barberPrices?.length === 0);
  const items = listCatalogItems({ services, stockLevels: [] });
  const examples = ['service', 'product']
    .map((type) => items.find((item) => item.type === type))
    .filter(Boolean);

  function describeExample(item) {
    const amount = calculateCommission(selectCommissionRate(item, terms), {
      netAmount: item.price,
    });
    return t('form.overrideExample', {
      name: item.name,
      price: formatRupiah(item.price),
      amount: formatRupiah(amount),
    });
  }

  if (examples.length === 0) return null;
  return (
    <Notice
      tone="success"
      icon="wallet-outline"
      message={examples.map(describeExample).join('\n')}
    />
  );
}
