import { afterAll, beforeAll } from 'vitest';
import { startSmtpServer, type ReceivedMail } from '../../../dev/stand-ins/smtpServer.ts';
import { findFreePort, startServerProcess } from '../../support/serverProcess.ts';
import { startTestServer } from '../../support/testServer.ts';
import { startDatabaseProxy } from './databaseProxy.ts';

/**
 * Starts two server processes behind a database proxy and an SMTP server of their own. `control`
 * shares their database and suffers no faults: it creates data and acts as the card processor.
 */
async function startCluster() {
  const control = await startTestServer();
  control.clock.setTime(new Date());
  const databaseProxy = await startDatabaseProxy(control.environment.DATABASE_URL);

  const inbox: ReceivedMail[] = [];
  const smtpPort = await findFreePort();
  const launchSmtp = () => startSmtpServer(mail => inbox.push(mail), smtpPort);
  let smtpServer = await launchSmtp();

  const environment = {
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpServer.url,
    LOG_LEVEL: 'error',
  };
  const processes = await Promise.all([0, 1].map(() => startServerProcess(environment)));

  return {
    control,
    databaseProxy,
    inbox,
    urls: processes.map(({ url }) => url),
    stopSmtp: () => smtpServer.stop(),
    async restartSmtp() {
      smtpServer = await launchSmtp();
    },
    killProcess: (index: number) => processes[index].stop('SIGKILL'),
    async restartProcess(index: number) {
      const { port } = new URL(processes[index].url);
      processes[index] = await startServerProcess({ ...environment, PORT: port });
    },
    async stop() {
      await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
      databaseProxy.stop();
      await Promise.all([smtpServer.stop(), control.stop()]);
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

export function setUpCluster() {
  const cluster = {} as Cluster;
  beforeAll(async () => {
    Object.assign(cluster, await startCluster());
  });
  afterAll(() => cluster.stop());
  return cluster;
}
