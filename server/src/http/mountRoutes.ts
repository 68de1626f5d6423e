import type { ErrorRequestHandler, Express, RequestHandler } from 'express';
import helmet from 'helmet';
import type { Infrastructure } from '../context.ts';
import { createDispatcher } from './dispatcher.ts';
import { sendError } from './errorHandler.ts';
import { createNotFoundError } from './httpError.ts';
import type { Route, SessionLookup } from './route.ts';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface MountOptions {
  routes: Route[];
  findSession: SessionLookup;
  /** Runs after the security headers are set and before any route. */
  middleware: RequestHandler[];
}

export function mountRoutes(app: Express, context: Infrastructure, options: MountOptions): void {
  app.set('trust proxy', context.settings.trustProxyHops);
  app.disable('etag');
  app.disable('x-powered-by');

  const securityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        imgSrc: ["'self'", 'data:'],
        styleSrc: ["'unsafe-inline'"],
      },
    },
    // Link previews on other sites load our photos.
    crossOriginResourcePolicy: false,
  });
  app.use(securityHeaders, ...options.middleware);

  const dispatchRequest = createDispatcher(context, options.findSession);
  for (const route of options.routes) {
    const [method, path] = route.endpoint.split(' ') as [string, string];
    app[method.toLowerCase() as HttpMethod](path, (request, response) =>
      dispatchRequest(route, request, response),
    );
  }

  const handleError: ErrorRequestHandler = (error, _request, response, _next) =>
    sendError(response, error, context.logger);
  app.use((_request, _response, next) => next(createNotFoundError('address')));
  app.use(handleError);
}
