import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  Card,
  EmptyState,
  ListRow,
  Notice,
  RankedBars,
  SectionCard,
  TwoColumns,
} from '../../../../components';
import { hasAmounts, listBranchRows, listLineRows } from '../../../../domain/reports/profit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { LineDetailSheet } from './LineDetailSheet';
import { ProfitCard } from './ProfitCard';
import { SharePdfButton } from './SharePdfButton';
import { SuspectedWages } from './SuspectedWages';

function MissingCostNotice({ productCosts }) {
  const { t } = useTranslation('profit');
  const navigation = useNavigation();
  const product = productCosts.find(({ hasCost }) => !hasCost);

  if (!product) return null;
  return (
    <Notice
      tone="warning"
      message={t('products.missingCost', { name: product.name })}
      action={{
        label: t('products.setCost'),
        onPress: () => navigation.navigate('ServiceForm', { serviceId: product.serviceId }),
      }}
    />
  );
}

/** `isOutdated` is true while `report` still belongs to the previous range or branch. */
export function ProfitCards({ report, range, branchId, isOutdated }) {
  const { t } = useTranslation('profit');
  const navigation = useNavigation();
  const [openLine, setOpenLine] = useState(null);
  const categoryNames = listLineRows(report, 'expenseTotal', t).map(({ label }) => label);
  const openExpenses = () => navigation.navigate('Expenses', { range, branchId });
  const openFeeRates = () => navigation.navigate('FeeRates');
  const lineActions = {
    teamPayTotal: { label: t('pay.action'), onPress: () => navigation.navigate('Payslips') },
    expenseTotal: { label: t('expenses.action'), onPress: openExpenses },
    feeTotal: { label: t('fees.action'), onPress: openFeeRates },
  };

  return (
    <>
      {report.suspectedWages.length > 0 && <SuspectedWages expenses={report.suspectedWages} />}
      <TwoColumns
        left={
          hasAmounts(report) ? (
            <ProfitCard report={report} onOpenLine={setOpenLine} />
          ) : (
            <EmptyState
              icon="pie-chart-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
        right={
          <>
            <MissingCostNotice productCosts={report.productCosts} />
            {hasAmounts(report) && report.branches.length > 1 && (
              <SectionCard icon="storefront-outline" title={t('branches.title')}>
                <RankedBars items={listBranchRows(report, t)} />
              </SectionCard>
            )}
            <Card rows>
              <ListRow
                icon="receipt-outline"
                tone="warning"
                title={t('expenses.title')}
                subtitle={categoryNames.join(', ') || t('expenses.hint')}
                onPress={openExpenses}
              />
              <ListRow
                icon="calculator-outline"
                tone="danger"
                title={t('fees.title')}
                subtitle={t('fees.hint')}
                onPress={openFeeRates}
              />
            </Card>
            {hasAmounts(report) && (
              <SharePdfButton report={report} branchId={branchId} disabled={isOutdated} />
            )}
          </>
        }
      />
      {openLine && (
        <LineDetailSheet
          report={report}
          line={openLine}
          action={lineActions[openLine]}
          onClose={() => setOpenLine(null)}
        />
      )}
    </>
  );
}
