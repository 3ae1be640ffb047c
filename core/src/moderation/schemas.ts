import * as z from 'zod';
import { id, instantOut, problem, text } from '../contract';

export const REPORT_TARGETS = ['user', 'activity', 'post'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];
export const REPORT_REASONS = ['spam', 'harassment', 'unsafe', 'false_claims', 'other'] as const;

export const reportDetails = z
  .object({
    reason: z.enum(REPORT_REASONS),
    note: text(2000).default(''),
  })
  .refine(
    ({ reason, note }) => reason !== 'other' || note !== '',
    problem('report_needs_note', { field: 'note' }),
  );

export const newReport = reportDetails.safeExtend({
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
});
export type NewReport = z.output<typeof newReport>;

export const report = z.object({ id: z.string(), createdAt: instantOut }).meta({ id: 'Report' });
export type Report = z.output<typeof report>;
