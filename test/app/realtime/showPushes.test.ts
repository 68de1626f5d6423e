import { expect, test, vi } from 'vitest';
import { showPushes } from '../../../src/services/showPushes';

test('a push that the server repeats is shown once', async () => {
  const values = new Map();
  const storage = {
    getItem: name => values.get(name),
    setItem: (name, value) => values.set(name, value),
  };
  const showNotification = vi.fn();
  const device = { notifications: { showNotification } };

  await showPushes(device, storage, [{ id: 'first' }]);
  await showPushes(device, storage, [{ id: 'first' }, { id: 'second' }]);

  expect(showNotification.mock.calls).toEqual([[{ id: 'first' }], [{ id: 'second' }]]);
});
