import { runMain, waitForShutdownSignal } from '../server/src/lifecycle.ts';
import { startDevServer } from './devServer.ts';

await runMain(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const server = await startDevServer({ withSamples: !process.argv.includes('--no-samples') });
  console.log(`The Unfurl dev server is at ${server.context.settings.publicUrl}`);
  await shutdownSignal;
  await server.stop();
});
