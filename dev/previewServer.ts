import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { build, createServer, mergeConfig, type HttpServer, type Plugin } from 'vite';
import { createMapServer } from './map/mapServer.ts';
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

function createMapPlugin(): Plugin {
  return {
    name: 'map',
    configureServer: server => void server.middlewares.use('/map', createMapServer()),
  };
}

/** Serves the app with hot reloading, connected to the API at `serverUrl`. */
export async function startPreviewServer(options: {
  serverUrl: string;
  port: number;
}): Promise<PreviewServer> {
  const server = await createServer(
    mergeConfig(createViteConfig('development'), {
      plugins: [createServerUrlPlugin(options.serverUrl), createMapPlugin()],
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
  await build(
    mergeConfig(createViteConfig('production'), {
      build: { outDir: outputDirectory, emptyOutDir: true },
    }),
  );
  // Vite's own preview server would compress the files again for every page.
  const server = express()
    .use('/map', createMapServer())
    // Cached files let the app start in airplane mode, as it does on a phone.
    .use(express.static(outputDirectory, { maxAge: '1h' }))
    .listen(0, HOST);
  await once(server, 'listening');
  return { url: getServerUrl(server), stop: async () => server.close().closeAllConnections() };
}
