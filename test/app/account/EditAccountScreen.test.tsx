import { screen } from '@testing-library/react-native';
import { openRoute, pressButton } from '../routes/openRoute';
import { user } from '../routes/responses';
import { requestedRoutes } from '../support/renderApp';

const FIELD_MESSAGE = 'Choose another one';

async function saveWithInvalidField(route, field) {
  const error = { code: 'invalid_input', message: 'Invalid', fields: { [field]: FIELD_MESSAGE } };
  await openRoute('EditAccount', undefined, { 'PATCH /me': user, [route]: { error } });
  await pressButton('Save changes');
}

test.each([
  ['PATCH /me', 'photoUrl'],
  ['PUT /me/teacher', 'primaryCity'],
])('a 422 from %s marks the field %s', async (route, field) => {
  await saveWithInvalidField(route, field);

  expect(screen.getByRole('alert')).toHaveTextContent(FIELD_MESSAGE);
});

test('the user is refetched when only the details were saved', async () => {
  await saveWithInvalidField('PUT /me/teacher', 'primaryCity');

  expect(requestedRoutes.slice(-2)).toEqual(['PUT /me/teacher', 'GET /me']);
});
