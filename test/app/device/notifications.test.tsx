import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createNotifications } from '../../../src/device/notifications';
import { mockPlatform } from '../support/platform';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const target = { eventId: 'event-1' };
const notification = { id: 'update-1', title: 'Slow Flow', body: 'Moved to 18:00', target };
let notifications;

beforeEach(async () => {
  mockPlatform('android', 34);
  await AsyncStorage.clear();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  notifications = createNotifications();
});

describe('permission', () => {
  beforeEach(() => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });
  });

  test('is undetermined on Android until it has been requested', async () => {
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  test('stays denied after a refusal and a restart', async () => {
    await notifications.requestPermission();
    expect(await createNotifications().getPermission()).toBe('denied');
  });

  test('is denied without a request on Android 12, which has no prompt', async () => {
    mockPlatform('android', 31);
    expect(await notifications.getPermission()).toBe('denied');
  });
});

describe('text', () => {
  test.each([
    ['android', '&lt;b>Yin&lt;/b> &amp; tea'],
    ['ios', '<b>Yin</b> & tea'],
  ])('is displayed literally on %s', async (os, expectedBody) => {
    mockPlatform(os);
    await notifications.showNotification({ ...notification, body: '<b>Yin</b> & tea' });
    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
  });
});

describe('reminders', () => {
  function createReminder(hoursFromNow) {
    const triggerAt = new Date(Date.now() + hoursFromNow * 3_600_000);
    return { ...notification, id: `hour-${hoursFromNow}`, triggerAt };
  }

  function getScheduledIds() {
    return notifee.createTriggerNotification.mock.calls.map(([scheduled]) => scheduled.id);
  }

  test('in the past are skipped', async () => {
    await notifications.replaceReminders([createReminder(-1), createReminder(1)]);
    expect(getScheduledIds()).toEqual(['hour-1']);
  });

  test('are limited to the nearest 50', async () => {
    const latestFirst = Array.from({ length: 60 }, (_, index) => createReminder(60 - index));
    await notifications.replaceReminders(latestFirst);
    expect(getScheduledIds()).toEqual(
      Array.from({ length: 50 }, (_, index) => `hour-${index + 1}`),
    );
  });

  test('that are no longer listed are cancelled', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValue(['hour-1', 'hour-2']);
    await notifications.replaceReminders([createReminder(1)]);
    expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['hour-2']]);
  });

  test('that are being scheduled at sign-out are cleared too', async () => {
    await Promise.all([
      notifications.replaceReminders([createReminder(1)]),
      notifications.clearNotifications(),
    ]);
    const [scheduleOrder] = notifee.createTriggerNotification.mock.invocationCallOrder;
    const [clearOrder] = notifee.cancelAllNotifications.mock.invocationCallOrder;
    expect(clearOrder).toBeGreaterThan(scheduleOrder);
  });

  test('can be scheduled after an earlier call failed', async () => {
    notifee.getTriggerNotificationIds.mockRejectedValueOnce(new Error('Native error'));
    await expect(notifications.replaceReminders([])).rejects.toThrow('Native error');
    await notifications.replaceReminders([createReminder(1)]);
    expect(getScheduledIds()).toEqual(['hour-1']);
  });
});

describe('a tap', () => {
  const tapped = { id: 'update-1', data: { ...target, createdAt: '2030-01-01T09:00:00.000Z' } };
  const listener = jest.fn();

  function emitEvent(source, eventNotification, type = EventType.PRESS) {
    const [handler] = notifee[source].mock.lastCall;
    return handler({ type, detail: { notification: eventNotification } });
  }

  test('delivers the target of the displayed notification', async () => {
    notifications.addTapListener(listener);
    await notifications.showNotification(notification);
    emitEvent('onForegroundEvent', notifee.displayNotification.mock.lastCall[0]);
    expect(listener.mock.calls).toEqual([[target]]);
  });

  test('before the first listener is delivered to it', async () => {
    await emitEvent('onBackgroundEvent', tapped);
    notifications.addTapListener(listener);
    expect(listener.mock.calls).toEqual([[target]]);
  });

  test('that Android reports twice on a cold start is delivered once', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: tapped });
    notifications.addTapListener(listener);
    await waitFor(() => expect(listener).toHaveBeenCalled());
    await emitEvent('onBackgroundEvent', tapped);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('on a later notification with the same id is delivered', () => {
    notifications.addTapListener(listener);
    emitEvent('onForegroundEvent', tapped);
    emitEvent('onForegroundEvent', {
      ...tapped,
      data: { ...target, createdAt: '2030-01-02T09:00:00.000Z' },
    });
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('is not reported for a dismissal', () => {
    notifications.addTapListener(listener);
    emitEvent('onForegroundEvent', tapped, EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });
});
