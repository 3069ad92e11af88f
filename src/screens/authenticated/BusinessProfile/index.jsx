import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateBusiness } from '../../../api/business';
import { FormCard, TextField, useToast } from '../../../components';
import { RULES } from '../../../domain/limits';
import { useSubmit } from '../../../hooks/useSubmit';
import { useBusiness } from '../../../stores/recordHooks';
import { FormScreen } from '../shared/FormScreen';
import { ReceiptSample } from './ReceiptSample';

export function BusinessProfileScreen({ navigation }) {
  const { t } = useTranslation('account');
  const toast = useToast();
  const business = useBusiness();
  const updateBusiness = useUpdateBusiness();
  const form = useForm({
    defaultValues: { name: business.name, receiptFooter: business.receiptFooter },
  });
  const { control } = form;

  const submit = useSubmit(form, async (values) => {
    await updateBusiness.mutateAsync(values);
    toast.showSuccess(t('business.saved'));
    navigation.goBack();
  });

  return (
    <FormScreen title={t('menu.BusinessProfile.title')} control={control} onSubmit={submit}>
      <FormCard>
        <TextField
          control={control}
          name="name"
          label={t('auth:businessName')}
          icon="business-outline"
          autoCapitalize="words"
          rules={RULES.name}
        />
        <TextField
          multiline
          control={control}
          name="receiptFooter"
          label={t('business.receiptFooter')}
          placeholder={t('business.receiptFooterPlaceholder')}
          hint={t('business.receiptFooterHint')}
          icon="receipt-outline"
          rules={RULES.note}
        />
      </FormCard>
      <ReceiptSample control={control} />
    </FormScreen>
  );
}
