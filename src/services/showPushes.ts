import { MAX_UNACKNOWLEDGED_PUSHES, type Push } from '@unfurl/contract';
import type { Device } from '../types/device';
import type { UserStorage } from './userStorage';

const SHOWN_IDS_NAME = 'shownPushIds';

/** The server repeats a push whose acknowledgement was lost, so recently shown ids are skipped. */
export async function showPushes(
  { notifications, crashReporter }: Device,
  storage: UserStorage,
  pushes: Push[],
): Promise<void> {
  const shownIds = JSON.parse(storage.getItem(SHOWN_IDS_NAME) ?? '[]') as string[];
  const newPushes = pushes.filter(push => !shownIds.includes(push.id));
  shownIds.push(...newPushes.map(push => push.id));
  storage.setItem(SHOWN_IDS_NAME, JSON.stringify(shownIds.slice(-MAX_UNACKNOWLEDGED_PUSHES)));

  await Promise.all(newPushes.map(push => notifications.showNotification(push))).catch(
    (error: Error) => crashReporter.reportError(error),
  );
}
