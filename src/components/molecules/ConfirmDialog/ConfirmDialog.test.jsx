import { screen } from '@testing-library/react-native';

import { ApiError } from '../../../api/errors';
import { fillFields, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { ConfirmDialog } from './ConfirmDialog';

async function renderDialog(props) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await renderScreen(function DialogScreen() {
    return <ConfirmDialog title="Void this sale?" confirmLabel="Void" {...handlers} {...props} />;
  });
  return handlers;
}

test('closes after the action succeeds', async () => {
  const { onClose } = await renderDialog();

  await pressButton('Void');

  expect(onClose).toHaveBeenCalled();
});

test('stays open with the message of a rejection', async () => {
  const rejection = new ApiError({ status: 403, code: 'forbidden', message: 'Admins only.' });
  const { onClose } = await renderDialog({ onConfirm: () => Promise.reject(rejection) });

  await pressButton('Void');

  expect(screen.getByText('Admins only.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('rejects a blank reason', async () => {
  const { onConfirm } = await renderDialog({ reasonLabel: 'Reason' });

  await fillFields({ Reason: '  ' });
  await pressButton('Void');

  expect(screen.getByText('This field is required.')).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('passes the trimmed reason to the action', async () => {
  const { onConfirm } = await renderDialog({ reasonLabel: 'Reason' });

  await fillFields({ Reason: ' Wrong barber ' });
  await pressButton('Void');

  expect(onConfirm).toHaveBeenCalledWith('Wrong barber');
});
