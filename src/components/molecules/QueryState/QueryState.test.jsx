import { screen } from '@testing-library/react-native';

import { createTransportError } from '../../../api/errors';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { Text } from '../../atoms/Text/Text';
import { QueryState } from './QueryState';

function renderQuery(query) {
  return renderScreen(function QueryScreen() {
    return <QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>;
  });
}

test('shows a skeleton until the data arrives', async () => {
  await renderQuery({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers Retry after an error', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: createTransportError('timeout'), refetch });

  await pressButton('Retry');

  expect(refetch).toHaveBeenCalled();
});

test('keeps stale data visible beneath an error', async () => {
  await renderQuery({ data: '18 sales', error: createTransportError('network_error') });

  expect(screen.getByText('Showing earlier data')).toBeOnTheScreen();
  expect(screen.getByText('18 sales')).toBeOnTheScreen();
});
