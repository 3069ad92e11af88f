import { useNavigation } from '@react-navigation/native';

import { Button, Card, ListRow, Row, TwoColumns } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CashierSalesCard } from '../shared/CashierSalesCard';
import { DrawerCard } from '../shared/DrawerCard';
import { MovementsCard } from '../shared/MovementsCard';
import { RefundsCard } from '../shared/RefundsCard';
import { ReviewNotice } from '../shared/ReviewNotice';
import { SalesCard } from '../shared/SalesCard';
import { useStartClosing } from '../shared/useStartClosing';
import { CommissionRow } from './CommissionRow';
import { OtherOpenShifts } from './OtherOpenShifts';

const DIRECTION_ICONS = { in: 'arrow-down', out: 'arrow-up' };

export function RunningShift({ shift, ...screenProps }) {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const startClosing = useStartClosing();

  const footer = (
    <Row align="stretch">
      <Button
        flex
        variant="outline"
        icon="lock-closed-outline"
        label={t('close.title')}
        onPress={() => startClosing(shift.id)}
      />
      {shift.summary.transactionCount === 0 && (
        <Button flex label={t('open.startSelling')} onPress={() => navigation.navigate('Pos')} />
      )}
    </Row>
  );

  const totals = (
    <>
      <SalesCard shift={shift} />
      <ReviewNotice amount={shift.pendingReviewCash} />
      <DrawerCard shift={shift}>
        <Row align="stretch">
          {Object.entries(DIRECTION_ICONS).map(([direction, icon]) => (
            <Button
              key={direction}
              flex
              variant="soft"
              size="small"
              icon={icon}
              label={t(`directions.${direction}`)}
              onPress={() => navigation.navigate('CashMovementForm', { direction })}
            />
          ))}
        </Row>
      </DrawerCard>
    </>
  );
  const details = (
    <>
      <CashierSalesCard shift={shift} />
      <Card rows>
        <CommissionRow commissions={shift.summary.commissions} />
        <ListRow
          icon="receipt-outline"
          title={t('transactions:title')}
          subtitle={t('transactionsHint')}
          onPress={() => navigation.navigate('Transactions')}
        />
      </Card>
      <RefundsCard shift={shift} />
      <MovementsCard cashMovements={shift.cashMovements} />
      <OtherOpenShifts />
    </>
  );

  return (
    <AppScreen {...screenProps} fullWidth footer={footer}>
      <TwoColumns left={totals} right={details} />
    </AppScreen>
  );
}
