import { StartupError } from './settings.ts';

/** Runs an entry point, then exits. A StartupError is printed as one line. */
export async function runMain(main: () => Promise<void>): Promise<never> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  }
  process.exit();
}

/** The listeners stay registered, because npm forwards a second copy of the signal. */
export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
