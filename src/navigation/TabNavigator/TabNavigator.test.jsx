import { createNavigatorFactory, useFocusEffect } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useContext } from 'react';
import { Keyboard, Text, TextInput } from 'react-native';

import { TabBarHeightContext } from '../../components';
import { fillFields, pressControl } from '../../test/interactions';
import { renderDevice } from '../../test/renderDevice';
import { TabNavigator } from './TabNavigator';

const Tabs = createNavigatorFactory(TabNavigator)();

const BlankScreen = () => null;
const NoteScreen = () => <Text>Note</Text>;

/** Opens on a blank POS, with `component` as the Queue tab. */
function renderTabs(component) {
  return renderDevice(
    () => (
      <Tabs.Navigator backBehavior="initialRoute">
        <Tabs.Screen name="Pos" component={BlankScreen} />
        <Tabs.Screen name="Queue" component={component} />
        <Tabs.Screen name="More" component={BlankScreen} />
      </Tabs.Navigator>
    ),
    {},
  );
}

async function visitTabs(...names) {
  for (const name of names) await pressControl('tab', name);
}

test('does not mount a tab before its first visit', async () => {
  await renderTabs(NoteScreen);

  expect(screen.queryByText('Note', { includeHiddenElements: true })).toBeNull();
});

test('marks the pressed tab as selected', async () => {
  await renderTabs(NoteScreen);

  await visitTabs('Queue');

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Queue');
});

test('hides the previous tab from screen readers', async () => {
  await renderTabs(NoteScreen);

  await visitTabs('Queue', 'POS');

  expect(screen.getByText('Note', { includeHiddenElements: true })).not.toBeVisible();
});

test('keeps the state of a hidden tab', async () => {
  await renderTabs(() => <TextInput accessibilityLabel="Name" />);
  await visitTabs('Queue');
  await fillFields({ Name: 'Rudi' });

  await visitTabs('POS', 'Queue');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rudi');
});

test('closes the keyboard on a switch', async () => {
  await renderTabs(NoteScreen);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await visitTabs('Queue');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('reports focus and blur to a tab', async () => {
  const events = [];
  function recordFocus() {
    events.push('focus');
    return () => events.push('blur');
  }
  function FocusScreen() {
    useFocusEffect(recordFocus);
    return null;
  }
  await renderTabs(FocusScreen);

  await visitTabs('Queue', 'POS', 'Queue');

  expect(events).toEqual(['focus', 'blur', 'focus']);
});

test('goes back to the initial tab', async () => {
  const { getCurrentRoute, navigationRef } = await renderTabs(NoteScreen);
  await visitTabs('Queue', 'More');

  await act(async () => navigationRef.goBack());

  expect(getCurrentRoute().name).toBe('Pos');
});

test("provides the tab bar's measured height to a tab", async () => {
  function HeightScreen() {
    return <Text>{useContext(TabBarHeightContext)}</Text>;
  }
  await renderTabs(HeightScreen);
  await visitTabs('Queue');

  fireEvent(screen.getByRole('tab', { name: 'POS' }), 'layout', {
    nativeEvent: { layout: { height: 83 } },
  });

  expect(screen.getByText('83')).toBeOnTheScreen();
});
