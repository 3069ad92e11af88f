import { ChoiceField, NameField } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

const IDLE_LOCK_MINUTES = [1, 5, 15];

/** The `name` and `idleLockMinutes` of a counter device. */
export function DeviceFields({ control }) {
  const { t } = useTranslation('counter');
  const idleLockOptions = [
    ...IDLE_LOCK_MINUTES.map((minutes) => ({
      value: minutes,
      label: t('form.minutes', { minutes }),
    })),
    { value: null, label: t('form.never') },
  ];

  return (
    <>
      <NameField control={control} name="name" label={t('form.name')} icon="calculator-outline" />
      <ChoiceField
        control={control}
        name="idleLockMinutes"
        label={t('form.idleLock')}
        hint={t('form.idleLockHint')}
        options={idleLockOptions}
      />
    </>
  );
}
