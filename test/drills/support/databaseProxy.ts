import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Starts a loopback TCP proxy in front of one database, so that a drill can cut it off. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
  const sockets = new Set<Socket>();
  let isReachable = true;

  const server = createServer({ noDelay: true }, socket => {
    if (!isReachable) return void socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) sockets.forEach(socket => socket.destroy());
  }

  const url = new URL(
    `postgresql://127.0.0.1:${(server.address() as AddressInfo).port}/${database}`,
  );
  Object.assign(url, { username: user, password: password ?? '' });
  return { url: url.href, setReachable, stop: () => void server.close() };
}
