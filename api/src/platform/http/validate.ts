import { wordIssues, type WordProblem } from '@dive/core/contract';
import type * as z from 'zod';

/** Input that failed its schema. It is worded later, once the caller's language is known. */
export class InvalidInput extends Error {
  constructor(
    private readonly schema: z.ZodType,
    private readonly input: unknown,
  ) {
    super('invalid input');
  }

  /** The first reason for each field. */
  fields(word: WordProblem): Record<string, string> {
    const issues =
      this.schema.safeParse(this.input, { error: wordIssues(word) }).error?.issues ?? [];
    const reasons = new Map<string, string>();
    for (const { path, message } of issues.slice(0, 50)) {
      const field = path.join('.') || 'body';
      if (!reasons.has(field)) reasons.set(field, message);
    }
    return Object.fromEntries(reasons);
  }
}

/** Parses `input`, or refuses the request with 422 and a reason for each field. */
export function validated<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new InvalidInput(schema, input);
  return parsed.data;
}
