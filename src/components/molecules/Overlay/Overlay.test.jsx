import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { Button } from '../../atoms/Button/Button';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { Sheet } from '../Sheet/Sheet';

function TicketScreen() {
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function replaceSheet() {
    setIsSheetOpen(false);
    setIsDialogOpen(true);
  }

  return (
    <>
      <Button label="Open" onPress={() => setIsSheetOpen(true)} />
      <Sheet visible={isSheetOpen} title="Ticket 12" onClose={() => setIsSheetOpen(false)}>
        <Button label="Stack" onPress={() => setIsDialogOpen(true)} />
        <Button label="Replace" onPress={replaceSheet} />
      </Sheet>
      <ConfirmDialog
        visible={isDialogOpen}
        title="Remove it?"
        confirmLabel="Remove"
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

/** Returns a function that calls the back listeners as Android does: newest first, until handled. */
function mockBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].reverse().some((listener) => listener()));
}

test('opens a dialog in the same update that closes a sheet', async () => {
  await renderScreen(TicketScreen);

  await pressButton('Replace');

  expect(screen.getByText('Remove it?')).toBeOnTheScreen();
  expect(screen.queryByText('Ticket 12', { includeHiddenElements: true })).toBeNull();
});

test('hides the screen beneath it from screen readers', async () => {
  await renderScreen(TicketScreen);

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('Android Back closes a sheet and keeps its screen', async () => {
  const pressBack = mockBackButton();
  await renderScreen(TicketScreen);

  await pressBack();

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('Android Back closes only the top overlay', async () => {
  const pressBack = mockBackButton();
  await renderScreen(TicketScreen);
  await pressButton('Stack');

  await pressBack();

  expect(screen.getByText('Ticket 12')).toBeOnTheScreen();
});

test('does not cover a screen that opens above its own', async () => {
  const { navigate } = await renderScreen(TicketScreen);

  await navigate('Cart');

  expect(screen.queryByText('Ticket 12', { includeHiddenElements: true })).toBeNull();
});
