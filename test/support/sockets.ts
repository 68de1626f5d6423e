import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';
import type { TestUser } from './factories.ts';
import { getBody } from './httpClient.ts';

/** Opens `/realtime` without authenticating, and records every frame. */
export async function openSocket(serverUrl: string, options?: ClientOptions) {
  const socket = new WebSocket(`${serverUrl}/realtime`, options);
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  const frames: any[] = [];
  socket.on('message', data => frames.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>(resolve => socket.once('close', resolve));
  await once(socket, 'open');

  /** Removes and returns the earliest frame of this type, once there is one. */
  async function takeFrame(type: string) {
    const findIndex = () => frames.findIndex(frame => frame.type === type);
    while (findIndex() < 0) await once(socket, 'message');
    return frames.splice(findIndex(), 1)[0];
  }

  /** Resolves once each side has read everything that the other sent before the call. */
  async function flushFrames() {
    socket.ping();
    await once(socket, 'pong');
  }

  async function listFrames(type: string) {
    await flushFrames();
    return frames.filter(frame => frame.type === type);
  }

  const sendFrame = (frame: unknown) => socket.send(JSON.stringify(frame));
  return { socket, closeCode, sendFrame, takeFrame, flushFrames, listFrames };
}

export async function connectUser(user: TestUser, watchedEvents: { id: string }[] = []) {
  const client = await openSocket(user.server.url);
  client.sendFrame({ token: user.token });
  if (watchedEvents.length > 0)
    client.sendFrame({ type: 'watch', eventIds: watchedEvents.map(event => event.id) });
  await client.takeFrame('ready');
  await client.flushFrames();
  return client;
}

export async function putDevice(user: TestUser, fields: object = {}) {
  await getBody(
    user.put('/devices', { token: randomUUID(), platform: 'ios', enabled: true, ...fields }),
  );
}
