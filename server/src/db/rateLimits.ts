import { addMinutes } from 'date-fns/addMinutes';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../context.ts';
import { createRateLimitError } from '../http/httpError.ts';
import { computeKeyedHash } from '../utils/secrets.ts';

/** A fixed-window limit that all server processes share. */
export interface RateLimit {
  name: string;
  maxHits: number;
  windowMinutes: number;
}

function hashKey({ settings }: Infrastructure, limit: RateLimit, subject: string): Buffer {
  return computeKeyedHash(settings.secretKey, `${limit.name}:${subject}`);
}

/** Counts one hit by `subject` and throws a 429 past the limit. Call it outside transactions. */
export async function consumeRateLimit(
  context: Infrastructure,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const window = await context.db.queryOne<{ hitCount: number; expiresAt: Date }>(sql`
    INSERT INTO rate_limits AS r (key_hash, hit_count, expires_at)
    VALUES (${hashKey(context, limit, subject)}, 1, ${addMinutes(now, limit.windowMinutes)})
    ON CONFLICT (key_hash) DO UPDATE SET
      hit_count = CASE WHEN r.expires_at > ${now} THEN r.hit_count + 1 ELSE 1 END,
      expires_at = CASE WHEN r.expires_at > ${now} THEN r.expires_at ELSE excluded.expires_at END
    RETURNING hit_count AS "hitCount", expires_at AS "expiresAt"`);
  if (window.hitCount > limit.maxHits) {
    throw createRateLimitError(window.expiresAt.getTime() - now.getTime());
  }
}

/** Undoes one `consumeRateLimit`, for an attempt that turned out not to count. */
export async function restoreRateLimit(
  context: Infrastructure,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.db.query(sql`
    UPDATE rate_limits SET hit_count = hit_count - 1
    WHERE key_hash = ${hashKey(context, limit, subject)} AND hit_count > 0`);
}
