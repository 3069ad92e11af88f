import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ApiError } from '../../api/errors';
import { RULES } from '../../domain/limits';
import { useSubmit } from '../../hooks/useSubmit';
import { fillFields, pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { Button, DiscardGuard, FormError, MoneyField, PercentField, TextField } from '..';

function ServiceForm({ navigation, saveValues }) {
  const form = useForm({ defaultValues: { name: 'Haircut', price: 50_000, rate: null } });
  const { control } = form;
  const submit = useSubmit(form, async (values) => {
    await saveValues(values);
    navigation.goBack();
  });

  return (
    <>
      <DiscardGuard control={control} />
      <FormError control={control} />
      <TextField control={control} name="name" label="Name" rules={RULES.name} />
      <MoneyField control={control} name="price" label="Price" rules={RULES.amount} />
      <PercentField control={control} name="rate" label="Rate" rules={RULES.optionalPercent} />
      <Button label="Suggest" onPress={() => form.setValue('price', 65_000)} />
      <Button label="Save" onPress={submit} />
    </>
  );
}

async function renderForm(saveValues = jest.fn()) {
  const device = await renderScreen(function FormScreen({ navigation }) {
    return <ServiceForm navigation={navigation} saveValues={saveValues} />;
  });
  return { ...device, saveValues, goBack: () => act(async () => device.navigationRef.goBack()) };
}

function rejectWithFields(fields) {
  return Promise.reject(
    new ApiError({ status: 422, code: 'invalid', message: 'Check the form.', details: { fields } }),
  );
}

test('submits amounts and percentages as numbers', async () => {
  const { saveValues } = await renderForm();

  await fillFields({ Price: 'Rp 75.000,00', Rate: '12,5' });
  await pressButton('Save');

  expect(saveValues).toHaveBeenCalledWith({ name: 'Haircut', price: 75_000, rate: 12.5 });
});

test('accepts 0 for a required amount', async () => {
  const { saveValues } = await renderForm();

  await fillFields({ Price: '0' });
  await pressButton('Save');

  expect(saveValues).toHaveBeenCalledWith(expect.objectContaining({ price: 0 }));
});

test('shows an amount that the form sets', async () => {
  await renderForm();

  await pressButton('Suggest');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('65.000');
});

test.each([
  ['This field is required.', { Price: '' }],
  ['Use at most 100 characters.', { Name: 'x'.repeat(101) }],
  ['Enter whole rupiah, such as 50.000.', { Price: '50rb' }],
  ['Enter at most Rp1.000.000.000.', { Price: '1000000001' }],
  ['Enter at most 100%.', { Rate: '101' }],
  ['Enter a percentage such as 40 or 12.5.', { Rate: '12,345' }],
])('shows the message "%s"', async (expectedMessage, textsByLabel) => {
  await renderForm();

  await fillFields(textsByLabel);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("shows the server's message at its field", async () => {
  await renderForm(() => rejectWithFields({ name: 'This name is taken.' }));

  await pressButton('Save');

  expect(screen.getByText('This name is taken.')).toBeOnTheScreen();
});

test('shows the general message when the rejected field is not in the form', async () => {
  await renderForm(() => rejectWithFields({ branchId: 'Unknown branch.' }));

  await pressButton('Save');

  expect(screen.getByText('Check the form.')).toBeOnTheScreen();
});

test('reports an unexpected error to the crash reporter', async () => {
  const { adapters } = await renderForm(() => Promise.reject(new TypeError('price is undefined')));

  await pressButton('Save');

  expect(adapters.crashReporter.errors).toHaveLength(1);
});

test('Return moves to the next input', async () => {
  await renderForm();

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test('keeps typed text when the user declines to discard it', async () => {
  const { goBack } = await renderForm();
  await fillFields({ Name: 'Skin fade' });

  await goBack();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Skin fade');
});

test('leaves an edited form after Discard', async () => {
  const { goBack, getCurrentRoute } = await renderForm();
  await fillFields({ Name: 'Skin fade' });

  await goBack();
  await pressButton('Discard');

  expect(getCurrentRoute().name).toBe('Home');
});

test('leaves a saved form without asking', async () => {
  const { getCurrentRoute } = await renderForm();
  await fillFields({ Name: 'Skin fade' });

  await pressButton('Save');

  expect(getCurrentRoute().name).toBe('Home');
});
