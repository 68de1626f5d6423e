import { PAYMENT_BACK_PATH } from '@unfurl/contract';
import { useEffect, useState } from 'react';

const FAST_POLL_INTERVAL_MS = 2_000;
const FAST_POLL_DURATION_MS = 10_000;
const SLOW_POLL_INTERVAL_MS = 5_000;

/**
 * `paying` shows the provider's page. Submitting it leads to `confirming`, which becomes `waiting`
 * when no result arrives in time. The page's back link leads to `unfinished`.
 */
export type PaymentStage = 'paying' | 'confirming' | 'waiting' | 'unfinished';

interface PaymentStageControls {
  stage: PaymentStage;
  pollIntervalMs: number;
  handleReturn: (url: string) => void;
  reopenPage: () => void;
}

export function usePaymentStage(): PaymentStageControls {
  const [stage, setStage] = useState<PaymentStage>('paying');

  useEffect(() => {
    if (stage !== 'confirming') return;
    const timer = setTimeout(() => setStage('waiting'), FAST_POLL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  return {
    stage,
    pollIntervalMs: stage === 'confirming' ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS,
    handleReturn: url => setStage(url.includes(PAYMENT_BACK_PATH) ? 'unfinished' : 'confirming'),
    reopenPage: () => setStage('paying'),
  };
}
