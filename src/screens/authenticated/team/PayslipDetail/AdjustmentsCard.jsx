import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountRow,
  Column,
  IconButton,
  Row,
  SectionCard,
  Text,
  useToast,
} from '../../../../components';
import { useRemoveAdjustment } from '../../../../hooks/payroll';
import { AdjustmentSheet } from './AdjustmentSheet';

export function AdjustmentsCard({ payslip, isEditable }) {
  const { t } = useTranslation('payroll');
  const toast = useToast();
  const removeAdjustment = useRemoveAdjustment(payslip.id);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('common:add'), icon: 'add', onPress: () => setIsAdding(true) };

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
              onPress={() => removeAdjustment.mutateAsync(id).catch(toast.showError)}
            />
          )}
        </Row>
      ))}
      {isAdding && <AdjustmentSheet payslip={payslip} onClose={() => setIsAdding(false)} />}
    </SectionCard>
  );
}
