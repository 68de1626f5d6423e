import * as yup from 'yup';
import { createEnumField, createIdField, createTextField } from './fields.ts';

export const MAX_REPORT_DETAILS_LENGTH = 1000;
const REPORT_TARGET_TYPES = ['teacher', 'event', 'message'] as const;

export const REPORT_REASON_LABELS = {
  spam: 'Spam or advertising',
  fraud: 'Scam or misleading',
  harassment: 'Harassment or hate',
  inappropriate: 'Inappropriate content',
  unsafe: 'Unsafe practice',
  other: 'Something else',
} as const;

export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];
export type ReportReason = keyof typeof REPORT_REASON_LABELS;

export const REPORT_REASONS = Object.keys(REPORT_REASON_LABELS) as ReportReason[];

/** The body of `POST /reports`. */
export const reportSchema = yup.object({
  targetType: createEnumField(REPORT_TARGET_TYPES).required('Choose what to report'),
  targetId: createIdField().required('Choose what to report'),
  reason: createEnumField(REPORT_REASONS).required('Choose a reason'),
  details: createTextField({
    noun: 'the details',
    max: MAX_REPORT_DETAILS_LENGTH,
    multiline: true,
  }).default(''),
});

export type ReportInput = yup.InferType<typeof reportSchema>;

/** The body of `POST /blocks`. `GET /blocks` lists `PersonSummary`; `DELETE /blocks/:userId`. */
export const blockSchema = yup.object({ userId: createIdField().required('Choose who to block') });
