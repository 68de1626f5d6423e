import { SERVER_TIME_HEADER } from '@unfurl/contract';
import cors from 'cors';
import type { RequestHandler } from 'express';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const NAVIGATION_SCRIPT = `<script>parent.postMessage({ type: 'navigated', url: location.href }, '*')</script>`;

const allowPreviewOrigin = cors({
  origin: LOOPBACK_ORIGIN_PATTERN,
  exposedHeaders: [SERVER_TIME_HEADER],
  maxAge: 7200,
});

/** The preview's web view is an iframe, which cannot read the address of another origin's page. */
const reportFrameNavigation: RequestHandler = (_request, response, next) => {
  response.removeHeader('content-security-policy');
  response.removeHeader('x-frame-options');
  const sendBody = response.send.bind(response);
  response.send = (body: unknown) =>
    sendBody(typeof body === 'string' ? body + NAVIGATION_SCRIPT : body);
  next();
};

/** What the app needs from the server in a browser and not on a phone. */
export const previewMiddleware: RequestHandler = (request, response, next) => {
  if (request.get('sec-fetch-dest') === 'iframe') reportFrameNavigation(request, response, next);
  else if (request.get('origin')) allowPreviewOrigin(request, response, next);
  else next();
};
