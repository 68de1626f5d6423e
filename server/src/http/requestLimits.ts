import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from './httpError.ts';

/** Returns a per-process limiter that rejects with a 429 past `requestsPerMinute` for one key. */
export function createRequestLimiter(requestsPerMinute: number): (key: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return key =>
    limiter.consume(key).catch((refusal: RateLimiterRes) => {
      throw createRateLimitError(refusal.msBeforeNext);
    });
}
