import type { YogaEvent } from '@unfurl/contract';
import { isShownInDeviceTime } from './eventTimes';
import { formatDeadline } from './times';

/** `deadline` is given in the phone's time, which is named when `event` is shown in another. */
export function formatCancellationWindow(
  event: YogaEvent,
  deadline: Date | string,
  now: Date,
): string {
  const zoneClause = isShownInDeviceTime(event) ? '' : ' (your time)';
  const refundClause = event.priceMinor > 0 ? ' for a full refund' : '';
  return `You can cancel before ${formatDeadline(deadline, now)}${zoneClause}${refundClause}.`;
}
