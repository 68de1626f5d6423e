import { formatPlainAmount, REPORT_REASON_LABELS } from '@unfurl/contract';
import { inspect } from 'node:util';
import type { Infrastructure } from '../../context.ts';
import { listOpenReports, type OpenReport } from './reports.ts';
import { listStuckRefunds, type StuckRefund } from './stuckRefunds.ts';

const DELETED_ACCOUNT = 'deleted account';

/** Escapes line breaks and control characters, so that users' text cannot forge output. */
export function quoteText(text: string): string {
  return inspect(text, { breakLength: Infinity });
}

function formatReport(report: OpenReport): string {
  return [
    `Report ${report.id}, ${report.createdAt.toISOString()}`,
    `  Reason:   ${REPORT_REASON_LABELS[report.reason]}`,
    `  Target:   ${report.targetType} ${report.targetId}`,
    `  Author:   ${report.reportedEmail}`,
    `  Content:  ${quoteText(report.targetText)}`,
    `  Reporter: ${report.reporterEmail ?? DELETED_ACCOUNT}`,
    `  Details:  ${quoteText(report.details)}`,
  ].join('\n');
}

export async function formatOpenReports(context: Infrastructure): Promise<string> {
  const reports = await listOpenReports(context);
  return reports.map(formatReport).join('\n\n') || 'No open reports.';
}

function formatRefund(refund: StuckRefund): string {
  const teacher = refund.teacherEmail ?? DELETED_ACCOUNT;
  return [
    `Refund ${refund.id}, ${refund.status} since ${refund.updatedAt.toISOString()}`,
    `  Amount:   ${formatPlainAmount(refund.amountMinor, refund.currency)} ${refund.currency}`,
    `  Event:    ${refund.eventId} ${quoteText(refund.eventTitle)}`,
    `  Student:  ${refund.studentEmail ?? DELETED_ACCOUNT}`,
    `  Teacher:  ${refund.isTeacherSuspended ? `${teacher} (suspended)` : teacher}`,
    `  Payment:  ${refund.chargeId} in account ${refund.accountId}`,
  ].join('\n');
}

export async function formatStuckRefunds(context: Infrastructure): Promise<string> {
  const refunds = await listStuckRefunds(context);
  return refunds.map(formatRefund).join('\n\n') || 'No delayed or failed refunds.';
}
