import { Column, Text } from '../../../../components';
import { useBusiness } from '../../../../hooks/business';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';

/** Groups of four are easier to copy, and let a long number wrap. No digit stands alone. */
const groupDigits = (digits) => digits.match(/.{5}$|.{1,4}/g).join(' ');

export function BankAccount() {
  const { t } = useTranslation('pictures');
  const styles = useStyles();
  const { bankName, bankAccountNumber, bankAccountHolder } = useBusiness();

  if (!bankAccountNumber) return null;
  return (
    <Column accessible gap="none" style={styles.bankAccount}>
      <Text variant="title" align="center">
        {bankName}
      </Text>
      <Text variant="heading" align="center" style={styles.accountNumber}>
        {groupDigits(bankAccountNumber)}
      </Text>
      {Boolean(bankAccountHolder) && (
        <Text align="center">{t('bank.holder', { name: bankAccountHolder })}</Text>
      )}
    </Column>
  );
}
