import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { fillFields, pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { FormSheet, TextField } from '..';

async function renderSheet() {
  const onClose = jest.fn();
  await renderScreen(function SheetScreen() {
    const { control } = useForm({ defaultValues: { name: '' } });
    return (
      <FormSheet title="New customer" control={control} onClose={onClose}>
        <TextField control={control} name="name" label="Name" />
      </FormSheet>
    );
  });
  return onClose;
}

test('closes an unedited form at once', async () => {
  const onClose = await renderSheet();

  await pressButton('Close');

  expect(onClose).toHaveBeenCalled();
});

test('asks before closing an edited form', async () => {
  const onClose = await renderSheet();
  await fillFields({ Name: 'Budi' });

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
