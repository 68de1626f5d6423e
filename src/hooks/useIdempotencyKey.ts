import { useState } from 'react';

interface IdempotencyKeySource {
  /** Returns the same key while `body` is unchanged, so that a retry creates no duplicate. */
  getKey(body?: unknown): string;
  /** Call it after a success, so that an identical later request counts as a new one. */
  resetKey(): void;
}

/** A key is scoped to one user and is not a secret, so `Math.random` is sufficient. */
function generateKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

function createKeySource(): IdempotencyKeySource {
  let current: { key: string; bodyJson: string } | null = null;
  return {
    getKey(body = null) {
      const bodyJson = JSON.stringify(body);
      if (current?.bodyJson !== bodyJson) current = { key: generateKey(), bodyJson };
      return current.key;
    },
    resetKey() {
      current = null;
    },
  };
}

export function useIdempotencyKey(): IdempotencyKeySource {
  const [keySource] = useState(createKeySource);
  return keySource;
}
