import { fireEvent, screen } from '@testing-library/react-native';
import { openRoute, pressButton } from '../routes/openRoute';
import { flushRequests } from '../support/renderApp';

test('a search of the options ignores accents', async () => {
  await openRoute('EventEditor');
  await pressButton(/^Currency: /);

  fireEvent.changeText(screen.getByLabelText('Search'), 'colon');
  await flushRequests();

  expect(screen.getByText('Costa Rican colón (CRC)')).toBeOnTheScreen();
});
