import { useState } from 'react';

import { ListRow, Sheet } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { sumAmounts } from '../../../../domain/shifts/shiftSummary';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CommissionRows } from '../shared/CommissionRows';

export function CommissionRow({ commissions }) {
  const { t } = useTranslation('shifts');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('commission.title');

  if (!commissions?.length) {
    const subtitle = t(commissions ? 'commission.none' : 'commission.pending');
    return <ListRow icon="cut-outline" title={title} subtitle={subtitle} />;
  }
  return (
    <>
      <ListRow
        icon="cut-outline"
        title={title}
        subtitle={joinDetails([
          t('commission.barberCount', { count: commissions.length }),
          formatRupiah(sumAmounts(commissions)),
        ])}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet visible={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <CommissionRows commissions={commissions} />
      </Sheet>
    </>
  );
}
