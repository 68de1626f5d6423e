import type { PushSender } from '../../server/src/ports/pushSender.ts';

const MAX_RECORDED_PUSHES = 10_000;

export interface RecordedPush {
  userIds: string[];
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface MemoryPushSender extends PushSender {
  sent: RecordedPush[];
}

/** Records each push, then forwards it to `delegate` so that the preview shows it. */
export function createMemoryPushSender(delegate: PushSender): MemoryPushSender {
  const sent: RecordedPush[] = [];
  return {
    sent,
    send(userIds, title, body, data) {
      sent.push({ userIds, title, body, data });
      if (sent.length > MAX_RECORDED_PUSHES) sent.shift();
      return delegate.send(userIds, title, body, data);
    },
  };
}
