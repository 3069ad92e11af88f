import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  Button,
  Card,
  ChipRow,
  Column,
  FormError,
  IconTile,
  MoneyField,
  Row,
  Text,
} from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { RULES } from '../../../../domain/limits';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { useActiveBranch } from '../../../../hooks/branches';
import { useLeftCash } from '../../../../hooks/shifts';
import { useOutboxActions } from '../../../../hooks/sync';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useShiftEntryToast } from '../shared/useShiftEntryToast';
import { LastShift } from './LastShift';
import { OtherOpenShifts } from './OtherOpenShifts';

const SUGGESTIONS = [0, 100_000, 200_000, 500_000].map((value) => ({
  value,
  label: formatNumber(value),
}));

export function OpenShiftForm(screenProps) {
  const { t } = useTranslation('shifts');
  const showOutcome = useShiftEntryToast('open_shift');
  const { openShift } = useOutboxActions();
  const { sharedDrawer } = useActiveBranch();
  const leftCash = useLeftCash();
  const form = useForm({
    values: { openingCash: leftCash },
    resetOptions: { keepDirtyValues: true },
  });
  const openingCash = useWatch({ control: form.control, name: 'openingCash' });

  const submit = useSubmit(form, async (values) => {
    const shift = await openShift(values);
    showOutcome(shift.id);
  });

  function selectSuggestion(amount) {
    Keyboard.dismiss();
    form.setValue('openingCash', amount, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <AppScreen
      {...screenProps}
      footer={
        <>
          <FormError control={form.control} />
          <Button icon="lock-open-outline" label={t('open.submit')} onPress={submit} />
        </>
      }
    >
      <Card>
        <Column>
          <Row gap="md">
            <IconTile icon="wallet-outline" size={56} />
            <Column flex gap="xs">
              <Text role="heading" variant="title">
                {t('open.title')}
              </Text>
              <Text variant="meta">{t(sharedDrawer ? 'shared.openMessage' : 'open.message')}</Text>
            </Column>
          </Row>
          <MoneyField
            large
            control={form.control}
            name="openingCash"
            label={t('drawer.openingCash')}
            hint={
              leftCash !== null &&
              t('activity:leftCash.openingHint', { amount: formatRupiah(leftCash) })
            }
            rules={RULES.amount}
            onSubmit={submit}
          />
          <ChipRow
            wrap
            fill
            options={SUGGESTIONS}
            value={openingCash}
            onChange={selectSuggestion}
          />
        </Column>
      </Card>
      <OtherOpenShifts />
      <LastShift />
    </AppScreen>
  );
}
