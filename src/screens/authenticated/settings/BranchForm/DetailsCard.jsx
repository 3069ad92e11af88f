import { FormCard, NameField, TextField } from '../../../../components';
import { DuplicateNameNotice } from '../../../../containers/forms/DuplicateNameNotice';
import { RULES } from '../../../../domain/limits';
import { useBranches } from '../../../../hooks/branches';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TimeZoneField } from './TimeZoneField';

const CODE_PATTERN = /^\s*[a-z0-9]{0,6}\s*$/i;

export function DetailsCard({ control, branch, branchId }) {
  const { t } = useTranslation('branches');
  const branches = useBranches();

  return (
    <FormCard>
      <NameField
        control={control}
        name="name"
        placeholder={t('form.namePlaceholder')}
        icon="storefront-outline"
      />
      <DuplicateNameNotice
        control={control}
        records={branches}
        recordId={branchId}
        namespace="branches"
      />
      <TextField
        control={control}
        name="code"
        label={t('form.code')}
        placeholder={branch?.code ?? t('form.automaticCode')}
        hint={t('form.codeHint')}
        icon="receipt-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        rules={{ pattern: { value: CODE_PATTERN, message: t('form.invalidCode') } }}
      />
      <TextField
        multiline
        control={control}
        name="address"
        label={t('form.address')}
        placeholder={t('form.addressPlaceholder')}
        icon="map-outline"
        autoCapitalize="words"
        rules={RULES.note}
      />
      <TimeZoneField control={control} />
    </FormCard>
  );
}
