import { isUuid, REPORT_REASON_LABELS } from '@unfurl/contract';
import { inspect } from 'node:util';
import type { Infrastructure } from '../../context.ts';
import { StartupError } from '../../settings.ts';
import { removeEvent, removeMessage } from './removeContent.ts';
import { closeReport, listOpenReports, type OpenReport } from './reports.ts';
import { restoreUser, suspendUser } from './suspension.ts';

const USAGE = `Usage: npm run moderate -w server -- COMMAND

  reports              List the open reports, oldest first
  close-report ID      Close a report
  remove-event ID      Cancel and refund an event, and erase its text and photo
  remove-series ID     Do that to every date of the event's series
  remove-message ID    Delete a message and its photo
  suspend EMAIL        Lock an account out, and cancel and refund its events
  restore EMAIL        Let a suspended account sign in again`;

/** Resolves to the text to print. */
export type ModerationCommand = (context: Infrastructure) => Promise<string>;

interface Action {
  name: string;
  target: 'report' | 'event' | 'message' | 'account';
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
];

/** Escapes line breaks and control characters, so that users' text cannot forge output. */
function quoteText(text: string): string {
  return inspect(text, { breakLength: Infinity });
}

function formatReport(report: OpenReport): string {
  return [
    `Report ${report.id}, ${report.createdAt.toISOString()}`,
    `  Reason:   ${REPORT_REASON_LABELS[report.reason]}`,
    `  Target:   ${report.targetType} ${report.targetId}`,
    `  Author:   ${report.reportedEmail}`,
    `  Content:  ${quoteText(report.targetText)}`,
    `  Reporter: ${report.reporterEmail ?? 'deleted account'}`,
    `  Details:  ${quoteText(report.details)}`,
  ].join('\n');
}

async function formatOpenReports(context: Infrastructure): Promise<string> {
  const reports = await listOpenReports(context);
  return reports.map(formatReport).join('\n\n') || 'No open reports.';
}

export function parseModerationCommand(args: string[]): ModerationCommand {
  const [name, argument] = args.map(arg => arg.trim().toLowerCase());
  if (name === 'reports' && args.length === 1) return formatOpenReports;

  const action = ACTIONS.find(candidate => candidate.name === name);
  if (!action || !argument || args.length > 2) throw new StartupError(USAGE);
  if (action.target !== 'account' && !isUuid(argument)) {
    throw new StartupError(`${name} expects a UUID, not ${quoteText(argument)}.`);
  }
  return async context => {
    const isFound = await action.run(context, argument);
    if (!isFound) throw new StartupError(`There is no ${action.target} ${argument}.`);
    return `${action.confirmation} ${action.target} ${argument}.`;
  };
}
