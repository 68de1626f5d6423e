import { ERROR_STATUSES, SERVER_TIME_HEADER } from '@unfurl/contract';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** An HTTP server that records each request and responds as the test last instructed. */
export async function startFakeServer() {
  const requests = [];
  let handleRequest = response => response.writeHead(204).end();

  const httpServer = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request), response });
    handleRequest(response);
    httpServer.emit('recorded', requests.at(-1));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  function respondWith(status, body, serverTimeMs = Date.now()) {
    const headers = { 'content-type': 'application/json', [SERVER_TIME_HEADER]: serverTimeMs };
    handleRequest = response => response.writeHead(status, headers).end(JSON.stringify(body));
  }

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    requests,
    respondWith,
    respondWithError(code, details = {}) {
      respondWith(ERROR_STATUSES[code], {
        error: { code, message: `Failed: ${code}`, ...details },
      });
    },
    /** Responds like a reverse proxy: with an HTML page and without the server's clock. */
    respondAsProxy(status) {
      handleRequest = response =>
        response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Proxy error</h1>');
    },
    /** Leaves each response open. The test can end it through the recorded request. */
    withholdResponses() {
      handleRequest = () => {};
    },
    resetConnections() {
      handleRequest = response => response.destroy();
    },
    async waitForRequest() {
      const [request] = await once(httpServer, 'recorded');
      return request;
    },
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
