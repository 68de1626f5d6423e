import { isUuid } from '@unfurl/contract';
import type { Infrastructure } from '../../context.ts';
import { HttpError } from '../../http/httpError.ts';
import { StartupError } from '../../settings.ts';
import { formatOpenReports, formatStuckRefunds, quoteText } from './moderationOutput.ts';
import { removeEvent, removeMessage } from './removeContent.ts';
import { closeReport } from './reports.ts';
import { markStuckRefundRepaid, retryStuckRefund } from './stuckRefunds.ts';
import { restoreUser, suspendUser } from './suspension.ts';

const USAGE = `Usage: npm run moderate -w server -- COMMAND

  reports              List the open reports, oldest first
  close-report ID      Close a report
  remove-event ID      Cancel and refund an event, and erase its text and photo
  remove-series ID     Do that to every date of the event's series
  remove-message ID    Delete a message and its photo
  suspend EMAIL        Lock an account out, and cancel and refund its events
  restore EMAIL        Let a suspended account sign in again
  refunds              List the delayed and failed refunds, longest owed first
  retry-refund ID      Send a refund to the student's card again
  mark-repaid ID       Record that a refund was repaid another way`;

/** Resolves to the text to print. */
export type ModerationCommand = (context: Infrastructure) => Promise<string>;

interface Action {
  name: string;
  target: 'report' | 'event' | 'message' | 'account' | 'refund';
  confirmation: string;
  /** Resolves to false when the target does not exist. */
  run: (context: Infrastructure, argument: string) => Promise<boolean>;
}

const ACTIONS: Action[] = [
  { name: 'close-report', target: 'report', confirmation: 'Closed', run: closeReport },
  {
    name: 'remove-event',
    target: 'event',
    confirmation: 'Removed',
    run: (context, id) => removeEvent(context, id, 'event'),
  },
  {
    name: 'remove-series',
    target: 'event',
    confirmation: 'Removed every date of',
    run: (context, id) => removeEvent(context, id, 'series'),
  },
  { name: 'remove-message', target: 'message', confirmation: 'Removed', run: removeMessage },
  { name: 'suspend', target: 'account', confirmation: 'Suspended', run: suspendUser },
  { name: 'restore', target: 'account', confirmation: 'Restored', run: restoreUser },
  {
    name: 'retry-refund',
    target: 'refund',
    confirmation: 'Queued a retry of',
    run: retryStuckRefund,
  },
  {
    name: 'mark-repaid',
    target: 'refund',
    confirmation: 'Recorded the repayment of',
    run: markStuckRefundRepaid,
  },
];

/** An action shares its refusals with the API. The command prints them without a stack trace. */
function throwCommandError(error: unknown): never {
  throw error instanceof HttpError ? new StartupError(error.message) : error;
}

export function parseModerationCommand(args: string[]): ModerationCommand {
  const [name, argument] = args.map(arg => arg.trim().toLowerCase());
  if (name === 'reports' && args.length === 1) return formatOpenReports;
  if (name === 'refunds' && args.length === 1) return formatStuckRefunds;

  const action = ACTIONS.find(candidate => candidate.name === name);
  if (!action || !argument || args.length > 2) throw new StartupError(USAGE);
  if (action.target !== 'account' && !isUuid(argument)) {
    throw new StartupError(`${name} expects a UUID, not ${quoteText(argument)}.`);
  }
  return async context => {
    const isFound = await action.run(context, argument).catch(throwCommandError);
    if (!isFound) throw new StartupError(`There is no ${action.target} ${argument}.`);
    return `${action.confirmation} ${action.target} ${argument}.`;
  };
}
