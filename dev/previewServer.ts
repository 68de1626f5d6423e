import type { AddressInfo } from 'node:net';
import { build, createServer, mergeConfig, preview, type HttpServer, type Plugin } from 'vite';
import { createViteConfig } from './viteConfig.ts';

const HOST = '127.0.0.1';

export interface PreviewServer {
  /** Has no trailing slash. */
  url: string;
  stop(): Promise<void>;
}

function getServerUrl(httpServer: HttpServer | null): string {
  const { port } = httpServer?.address() as AddressInfo;
  return `http://${HOST}:${port}`;
}

function createServerUrlPlugin(serverUrl: string): Plugin {
  return {
    name: 'server-url',
    transformIndexHtml: () => [
      { tag: 'script', children: `window.UNFURL_SERVER_URL = ${JSON.stringify(serverUrl)};` },
    ],
  };
}

/** Serves the app with hot reloading, connected to the API at `serverUrl`. */
export async function startPreviewServer(options: {
  serverUrl: string;
  port: number;
}): Promise<PreviewServer> {
  const server = await createServer(
    mergeConfig(createViteConfig('development'), {
      plugins: [createServerUrlPlugin(options.serverUrl)],
      server: {
        host: HOST,
        port: options.port,
        strictPort: true,
        warmup: { clientFiles: ['./main.tsx'] },
      },
    }),
  );
  try {
    await server.listen();
  } catch (error) {
    await server.close();
    throw error;
  }
  return { url: getServerUrl(server.httpServer), stop: () => server.close() };
}

/**
 * Writes a production build to `outputDirectory` and serves it on a free port. The caller sets
 * `window.UNFURL_SERVER_URL` in each page before it loads.
 */
export async function serveProductionBuild(outputDirectory: string): Promise<PreviewServer> {
  const config = mergeConfig(createViteConfig('production'), {
    build: { outDir: outputDirectory, emptyOutDir: true, minify: false },
    // Cached files let the app start in airplane mode, as it does on a phone.
    preview: { host: HOST, port: 0, headers: { 'Cache-Control': 'max-age=3600' } },
  });
  await build(config);
  const server = await preview(config);
  return { url: getServerUrl(server.httpServer), stop: () => server.close() };
}
