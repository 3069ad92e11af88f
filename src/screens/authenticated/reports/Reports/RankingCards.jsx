import { useState } from 'react';

import { RankedBars, SectionCard } from '../../../../components';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useServices } from '../../../../hooks/services';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatReceiptCount } from './formatReceiptCount';

const COLLAPSED_ROW_COUNT = 5;

function RankingCard({ title, icon, items }) {
  const { t } = useTranslation('reports');
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: t(isExpanded ? 'showLess' : 'showMore'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <SectionCard
      title={title}
      icon={icon}
      action={items.length > COLLAPSED_ROW_COUNT && toggleAction}
    >
      <RankedBars items={isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)} />
    </SectionCard>
  );
}

export function TopServicesCard({ services }) {
  const { t } = useTranslation('reports');
  const hasProducts = useServices().some(
    ({ id, type }) => type === 'product' && services.some(({ serviceId }) => serviceId === id),
  );
  const items = services.map((service) => ({
    key: service.serviceId,
    label: joinDetails([service.name, formatNumber(service.qty)]),
    value: service.salesTotal,
  }));

  return (
    <RankingCard
      title={t(hasProducts ? 'topServicesAndProducts' : 'topServices')}
      icon="trophy-outline"
      items={items}
    />
  );
}

export function BranchesCard({ branches }) {
  const { t } = useTranslation('reports');
  const items = branches.map((branch) => ({
    key: branch.branchId,
    label: branch.name,
    value: branch.salesTotal,
    detail: formatReceiptCount(branch.transactionCount, t),
  }));

  return <RankingCard title={t('byBranch')} icon="storefront-outline" items={items} />;
}

function describeEarnings({ commissionTotal, tipTotal }, t) {
  return joinDetails([
    t('barbers.commission', { amount: formatRupiah(commissionTotal) }),
    tipTotal > 0 && t('barbers.tips', { amount: formatRupiah(tipTotal) }),
  ]);
}

export function BarbersCard({ barbers }) {
  const { t } = useTranslation('reports');
  const items = barbers.map((barber) => ({
    key: barber.barberId ?? 'none',
    label: barber.name ?? t('barbers.none'),
    value: barber.salesTotal,
    detail: barber.barberId && describeEarnings(barber, t),
  }));

  return <RankingCard title={t('barbers.title')} icon="cut-outline" items={items} />;
}
