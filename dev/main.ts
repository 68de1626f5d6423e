import { runMain, waitForShutdownSignal } from '../server/src/lifecycle.ts';
import { StartupError } from '../server/src/settings.ts';
import { DEV_SERVER_URL, startDevServer } from './devServer.ts';
import { startPreviewServer } from './previewServer.ts';
import { SAMPLE_STUDENT, SAMPLE_TEACHER } from './samples/people.ts';
import { createSampleSession } from './samples/sampleLogins.ts';

await runMain(async () => {
  // Listening from the start lets a Ctrl-C wait for the sample data to be complete.
  const shutdownSignal = waitForShutdownSignal();
  const port = Number(process.env.APP_PORT || 5173);
  const preview = await startPreviewServer({ serverUrl: DEV_SERVER_URL, port }).catch(
    (error: Error) => {
      throw new StartupError(
        `Cannot serve the app (${error.message}). Set APP_PORT to a free port.`,
      );
    },
  );
  const server = await startDevServer({ withSamples: true });
  const student = await createSampleSession(server.context, SAMPLE_STUDENT);
  const teacher = await createSampleSession(server.context, SAMPLE_TEACHER);

  console.log(`
Unfurl is running at ${preview.url}
Sign in with any e-mail address: its code is printed here. Or open it as

  a student (${SAMPLE_STUDENT.name})  ${preview.url}/#token=${student.token}
  a teacher (${SAMPLE_TEACHER.name})    ${preview.url}/#token=${teacher.token}
`);

  await shutdownSignal;
  await Promise.all([preview.stop(), server.stop()]);
});
