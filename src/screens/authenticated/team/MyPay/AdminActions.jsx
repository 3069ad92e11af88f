import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Row } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AdvanceSheet } from './AdvanceSheet';

export function AdminActions({ payee, summary }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const [isAddingAdvance, setIsAddingAdvance] = useState(false);

  return (
    <Row align="stretch">
      {payee.performsServices && (
        <Button
          flex
          size="small"
          variant="soft"
          label={t('pay.openCommission')}
          onPress={() => navigation.navigate('Commission', { staffId: payee.id })}
        />
      )}
      <Button
        flex
        size="small"
        variant="soft"
        label={t('advance.add')}
        onPress={() => setIsAddingAdvance(true)}
      />
      {isAddingAdvance && (
        <AdvanceSheet
          payee={payee}
          currentInstalment={summary.settings.advanceInstalment}
          onClose={() => setIsAddingAdvance(false)}
        />
      )}
    </Row>
  );
}
