import * as z from 'zod';
import type { ProblemCode } from '../locales';

export type ProblemValues = Record<string, string | number>;
type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 424 | 429 | 503 | 507;

/** A request that is turned down. The server words `code` in the caller's language. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: ProblemCode,
    /** `field` names the input beside which a form shows the reason. */
    readonly details: { values?: ProblemValues; field?: string } = {},
  ) {
    super(code);
  }
}

export const refusalBody = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Refusal' });
export type RefusalBody = z.output<typeof refusalBody>;
