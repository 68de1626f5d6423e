import { serveProductionBuild } from '../../../dev/previewServer.ts';

/** Builds the app once per run. Workers inherit `APP_URL`; the returned function is the teardown. */
export default async function serveApp(config) {
  const { url, stop } = await serveProductionBuild(`${config.projects[0].outputDir}-app`);
  process.env.APP_URL = url;
  return stop;
}
