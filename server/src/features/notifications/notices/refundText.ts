import type { Refund } from '@unfurl/contract';
import { formatAmountMinor } from './formatting.ts';

export interface RefundText {
  heading: string;
  sentence: string;
}

/** The student's view of a refund. */
export function describeRefund(refund: Refund): RefundText {
  const amount = formatAmountMinor(refund);
  switch (refund.status) {
    case 'pending':
      return {
        heading: 'Refund on its way',
        sentence: `Your refund of ${amount} has been started.`,
      };
    case 'succeeded':
      return {
        heading: 'Refund sent',
        sentence: `${amount} has been refunded. It can take 5 to 10 working days to show on your card.`,
      };
    case 'delayed':
      return {
        heading: 'Refund delayed',
        sentence: `Your refund of ${amount} is taking longer than usual. We keep trying, and your teacher has been told.`,
      };
    case 'failed':
      return {
        heading: 'Refund failed',
        sentence: `Your refund of ${amount} did not go through. Your teacher has been asked to try again or repay you another way.`,
      };
    case 'repaid':
      return {
        heading: 'Refund settled',
        sentence: `We have recorded that ${amount} was repaid to you another way.`,
      };
    case 'disputed':
      return {
        heading: 'Refund with your card issuer',
        sentence: `Your payment of ${amount} is disputed, so your card issuer decides on its return.`,
      };
    case 'waived':
      return {
        heading: 'Refund closed',
        sentence: `You chose to stop waiting for your refund of ${amount}.`,
      };
  }
}

/** The teacher's view of a delayed or failed refund. It names no student, because pushes are stored. */
export function describeRefundProblem(refund: Refund): RefundText {
  const isFailed = refund.status === 'failed';
  const problem = isFailed ? 'did not go through' : 'is taking longer than usual';
  return {
    heading: isFailed ? 'A refund failed' : 'A refund is delayed',
    sentence: `A student’s refund of ${formatAmountMinor(refund)} ${problem}. In the event’s Registrations you can retry it, or record that you repaid it another way.`,
  };
}
