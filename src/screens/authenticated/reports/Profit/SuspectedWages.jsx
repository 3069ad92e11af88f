import { useState } from 'react';

import { Button, Card, ListRow, Notice, Row, Sheet, Text, useToast } from '../../../../components';
import { formatRupiah, sumBy } from '../../../../domain/money';
import { useRecategorizeExpenses } from '../../../../hooks/profit';
import { useDates } from '../../../../hooks/useDates';
import { getErrorMessage } from '../../../../i18n/errorMessages';
import { useTranslation } from '../../../../i18n/useTranslation';

function SuspectedWagesSheet({ expenses, onClose }) {
  const { t } = useTranslation('profit');
  const toast = useToast();
  const { formatDay } = useDates();
  const { mutate, isPending, error } = useRecategorizeExpenses();

  function recategorize(selectedExpenses, category) {
    const movementIds = selectedExpenses.map(({ id }) => id);
    mutate({ movementIds, category }, { onSuccess: () => toast.showSuccess(t('form.saved')) });
  }

  return (
    <Sheet
      title={t('suspectedWages.title')}
      footer={
        expenses.length > 1 && (
          <Button
            label={t('suspectedWages.markAll', { count: expenses.length })}
            loading={isPending}
            onPress={() => recategorize(expenses, 'wages')}
          />
        )
      }
      onClose={onClose}
    >
      <Text color="textSecondary">{t('suspectedWages.explanation')}</Text>
      {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
      {expenses.map((expense) => (
        <Card key={expense.id}>
          <ListRow
            title={expense.note || t('drawer.title')}
            subtitle={formatDay(expense.date)}
            value={formatRupiah(expense.amount)}
          />
          <Row align="stretch">
            <Button
              flex
              size="small"
              variant="outline"
              label={t('suspectedWages.keep')}
              disabled={isPending}
              onPress={() => recategorize([expense], expense.category)}
            />
            <Button
              flex
              size="small"
              variant="soft"
              label={t('categories.wages')}
              disabled={isPending}
              onPress={() => recategorize([expense], 'wages')}
            />
          </Row>
        </Card>
      ))}
    </Sheet>
  );
}

/** Warns of the drawer `expenses` that team pay may count too. */
export function SuspectedWages({ expenses }) {
  const { t } = useTranslation('profit');
  const [isOpen, setIsOpen] = useState(false);
  const amount = formatRupiah(sumBy(expenses, (expense) => expense.amount));

  return (
    <>
      <Notice
        tone="warning"
        message={t('suspectedWages.notice', { count: expenses.length, amount })}
        action={{ label: t('suspectedWages.action'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && <SuspectedWagesSheet expenses={expenses} onClose={() => setIsOpen(false)} />}
    </>
  );
}
