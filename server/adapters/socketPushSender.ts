import type { Infrastructure } from '../src/context.ts';
import type { PushSender } from '../src/ports/pushSender.ts';

export function createSocketPushSender(_infrastructure: Infrastructure): PushSender {
  return { send: async () => {} };
}
