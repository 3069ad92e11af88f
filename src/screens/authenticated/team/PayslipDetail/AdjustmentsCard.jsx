import { useState } from 'react';

import {
  AmountRow,
  Column,
  IconButton,
  Row,
  SectionCard,
  Text,
  useToast,
} from '../../../../components';
import { useRemoveAdjustment, useRestoreAdjustment } from '../../../../hooks/payroll';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AdjustmentSheet } from './AdjustmentSheet';

export function AdjustmentsCard({ payslip, isEditable }) {
  const { t } = useTranslation('payroll');
  const toast = useToast();
  const removeAdjustment = useRemoveAdjustment(payslip.id);
  const restoreAdjustment = useRestoreAdjustment(payslip.id);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('common:add'), icon: 'add', onPress: () => setIsAdding(true) };

  async function handleRemove(adjustment) {
    try {
      await removeAdjustment.mutateAsync(adjustment.id);
      const message = t('common:removed', { name: adjustment.label });
      toast.showUndo(message, () => restoreAdjustment.mutateAsync(adjustment));
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <SectionCard
      title={t('sections.adjustments')}
      icon="create-outline"
      action={isEditable && addAction}
    >
      {payslip.adjustments.length === 0 && (
        <Text color="textSecondary">{t('adjustment.empty')}</Text>
      )}
      {payslip.adjustments.map(({ id, label, amount }) => (
        <Row key={id} gap="md">
          <Column flex>
            <AmountRow label={label} amount={amount} />
          </Column>
          {isEditable && (
            <IconButton
              icon="trash-outline"
              tone="danger"
              accessibilityLabel={t('adjustment.remove', { label })}
              disabled={removeAdjustment.isPending}
              onPress={() => handleRemove({ id, label, amount })}
            />
          )}
        </Row>
      ))}
      {isAdding && <AdjustmentSheet payslip={payslip} onClose={() => setIsAdding(false)} />}
    </SectionCard>
  );
}
