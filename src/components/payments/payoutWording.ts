import type { PayoutAccount, PayoutStatus } from '@unfurl/contract';
import type { IconName, Tone } from '../../theme';

interface PayoutWording {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  /** Names the step that opens the provider's onboarding. */
  actionLabel: string;
  /** True when payouts wait for the teacher to take that step. */
  isActionRequired: boolean;
}

const WORDING_BY_STATE: Record<PayoutStatus | 'unfinished', PayoutWording> = {
  none: {
    tone: 'notice',
    icon: 'bank-plus',
    title: 'Get paid for your events',
    message: 'Connect a payout account to publish paid events. Free events need none.',
    actionLabel: 'Connect payouts',
    isActionRequired: true,
  },
  unfinished: {
    tone: 'caution',
    icon: 'card-account-details-outline',
    title: 'Finish setting up payouts',
    message: 'The payment service needs more details before you can take payments.',
    actionLabel: 'Continue set-up',
    isActionRequired: true,
  },
  pending: {
    tone: 'caution',
    icon: 'timer-sand',
    title: 'Payouts are in review',
    message: 'The payment service is checking your details. You can publish free events meanwhile.',
    actionLabel: 'Review my details',
    isActionRequired: false,
  },
  active: {
    tone: 'brand',
    icon: 'bank-check',
    title: 'Payouts are active',
    message: 'Students pay straight into your payout account.',
    actionLabel: 'Update my details',
    isActionRequired: false,
  },
  rejected: {
    tone: 'danger',
    icon: 'bank-remove',
    title: 'Payouts were not approved',
    message: 'Ask the payment service why it declined your account. Free events still work.',
    actionLabel: 'Review my details',
    isActionRequired: false,
  },
};

export const PAYMENTS_DISABLED_WORDING = {
  tone: 'neutral',
  icon: 'credit-card-off-outline',
  title: 'Free events only',
  message: 'Payments are not set up on this server.',
} as const;

export function getPayoutWording(
  account: Pick<PayoutAccount, 'status' | 'needsDetails'>,
): PayoutWording {
  const isUnfinished = account.status === 'pending' && account.needsDetails;
  return WORDING_BY_STATE[isUnfinished ? 'unfinished' : account.status];
}
