import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { EmptyState, FormCard, TextField } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { RULES } from '../../../../domain/limits';
import { describeVoidedMoney } from '../../../../domain/selling/saleHistory';
import { useTranslation } from '../../../../i18n/useTranslation';

/** The form of an Admin's change to `sale`. It ends with the required `reason` field. */
export function SaleFormScreen({ sale, title, control, onSubmit, children, ...screenProps }) {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const wasVoidedElsewhere = sale.status === 'void' && !isSubmitting && !isSubmitSuccessful;

  if (wasVoidedElsewhere) {
    return (
      <AppScreen title={title} subtitle={sale.receiptNo}>
        <EmptyState
          icon="ban-outline"
          title={t('alreadyVoid.title')}
          message={t('alreadyVoid.message', {
            name: sale.voidedByName,
            reason: sale.voidReason,
            money: describeVoidedMoney(sale, t) ?? t('alreadyVoid.noCash'),
          })}
          action={{ label: t('backToSale'), onPress: () => navigation.goBack() }}
        />
      </AppScreen>
    );
  }
  return (
    <FormScreen
      {...screenProps}
      title={title}
      subtitle={sale.receiptNo}
      control={control}
      onSubmit={onSubmit}
    >
      {children}
      <FormCard>
        <TextField
          control={control}
          name="reason"
          label={t('common:reason')}
          hint={t('reasonHint')}
          icon="create-outline"
          rules={RULES.reason}
          onSubmit={onSubmit}
        />
      </FormCard>
    </FormScreen>
  );
}
