import { Fragment } from 'react';

import { AmountRow, Divider, Row, SectionCard, Text } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatNumber } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatReceiptCount } from './formatReceiptCount';

function LossRow({ label, count, amount }) {
  return (
    <AmountRow
      label={joinDetails([label, count > 0 && formatNumber(count)])}
      amount={amount}
      color={count > 0 ? 'danger' : 'textSecondary'}
    />
  );
}

export function CashierLossesCard({ cashiers }) {
  const { t } = useTranslation('reports');

  return (
    <SectionCard title={t('cashiers.title')} icon="alert-circle-outline">
      {cashiers.map((cashier, index) => (
        <Fragment key={cashier.cashierId}>
          {index > 0 && <Divider />}
          <Row>
            <StaffAvatar staffId={cashier.cashierId} name={cashier.name} size={32} />
            <Text flex variant="label">
              {cashier.name}
            </Text>
            <Text variant="meta">{formatReceiptCount(cashier.transactionCount, t)}</Text>
          </Row>
          <LossRow
            label={t('cashiers.manualDiscounts')}
            count={cashier.manualDiscountCount}
            amount={cashier.manualDiscountTotal}
          />
          <LossRow
            label={t('cashiers.voids')}
            count={cashier.voidCount}
            amount={cashier.voidTotal}
          />
        </Fragment>
      ))}
    </SectionCard>
  );
}
