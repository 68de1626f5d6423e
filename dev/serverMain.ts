import { runMain, waitForShutdownSignal } from '../server/src/lifecycle.ts';
import { startDevServer } from './devServer.ts';

await runMain(async () => {
  const server = await startDevServer();
  console.log(`The Unfurl dev server is at ${server.context.settings.publicUrl}`);
  await waitForShutdownSignal();
  await server.stop();
});
