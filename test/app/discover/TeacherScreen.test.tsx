import { act, screen } from '@testing-library/react-native';
import * as pagedListModule from '../../../src/components/data/PagedListView';
import { TeacherScreen } from '../../../src/screens/discover/TeacherScreen';
import { openRoute } from '../routes/openRoute';
import { flushRequests } from '../support/renderApp';

test('a profile renders its cached events after its first render', async () => {
  const renderList = jest.spyOn(pagedListModule, 'PagedListView');
  await openRoute('Teacher', { teacherId: 'teacher' });
  const { navigation, route } = screen.UNSAFE_getByType(TeacherScreen).props;
  renderList.mockClear();

  act(() => navigation.replace('Teacher', route.params));
  await flushRequests();

  const rowCounts = renderList.mock.calls.map(([{ data = [] }]) => data.length);
  expect(rowCounts.slice(0, 2)).toEqual([0, 2]);
});
