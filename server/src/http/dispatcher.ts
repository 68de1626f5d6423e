import { SERVER_TIME_HEADER } from '@unfurl/contract';
import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';
import type { Infrastructure } from '../context.ts';
import { DatabaseUnavailableError } from '../db/database.ts';
import { sendError } from './errorHandler.ts';
import { createUnauthenticatedError, createUnavailableError, HttpError } from './httpError.ts';
import { sendJson } from './jsonText.ts';
import { createRequestLimiter } from './requestLimits.ts';
import type { Route, Session, SessionLookup } from './route.ts';

// Everyone on one studio's Wi-Fi shares an IP address, and photos are public requests.
const USERS_PER_IP = 10;

const BODY_PARSERS = {
  json: promisify(express.json({ limit: '100kb' })),
  form: promisify(express.urlencoded({ limit: '100kb' })),
  buffer: promisify(express.raw({ limit: '1mb', type: () => true })),
};

async function parseBody(route: Route, request: Request, response: Response): Promise<void> {
  if (request.method === 'GET' || route.bodyFormat === 'unparsed') return;
  await BODY_PARSERS[route.bodyFormat ?? 'json'](request, response);
}

/** Returns the function that serves a matched route: limits, session, body, response and log. */
export function createDispatcher(
  { settings, clock, logger }: Infrastructure,
  findSession: SessionLookup,
): (route: Route, request: Request, response: Response) => Promise<void> {
  const limitUser = createRequestLimiter(settings.requestsPerMinute);
  const limitIp = createRequestLimiter(settings.requestsPerMinute * USERS_PER_IP);
  let concurrentRequestCount = 0;

  async function authenticateRequest(request: Request): Promise<Session> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? await findSession(token) : null;
    if (!session) throw createUnauthenticatedError();
    return session;
  }

  async function callHandler(route: Route, request: Request, response: Response): Promise<unknown> {
    if (route.access === 'public') {
      await limitIp(request.ip ?? '');
      await parseBody(route, request, response);
      return route.handle({ request, response });
    }
    const { sessionId, userId } = await authenticateRequest(request);
    await limitUser(userId);
    await parseBody(route, request, response);
    try {
      return await route.handle({ request, response, sessionId, userId });
    } catch (error) {
      // A request that overlaps its own account's deletion fails on a missing row. That is a 401.
      const isExpected = error instanceof HttpError || error instanceof DatabaseUnavailableError;
      if (!isExpected) await authenticateRequest(request);
      throw error;
    }
  }

  return async (route, request, response) => {
    const startTime = performance.now();
    response.setHeader('cache-control', 'no-store');
    response.setHeader(SERVER_TIME_HEADER, clock.now().getTime());
    concurrentRequestCount += 1;
    try {
      if (concurrentRequestCount > settings.maxConcurrentRequests) throw createUnavailableError();
      const result = await callHandler(route, request, response);
      if (result !== undefined) sendJson(response, route.status ?? 200, result);
      else if (!response.headersSent) response.status(204).end();
    } catch (error) {
      sendError(response, error, logger);
    } finally {
      concurrentRequestCount -= 1;
    }
    // URLs carry positions, search text and secrets, so only the route pattern is logged.
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ route: route.endpoint, status: response.statusCode, durationMs }, 'request');
  };
}
