import type { Request } from 'express';
import type { Infrastructure } from '../../context.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';

/** Limits how many sign-ins one IP address can start. */
export function consumeSignInRateLimit(context: Infrastructure, request: Request): Promise<void> {
  const maxHits = context.settings.signInsPerIpHour;
  const limit = { name: 'sign-ins per IP', maxHits, windowMinutes: 60 };
  return consumeRateLimit(context, limit, request.ip ?? '');
}
