import type * as z from 'zod';
import type { ProblemCode } from '../locales';
import type { ProblemValues } from './refusal';

export type WordProblem = (code: ProblemCode, values?: ProblemValues) => string;

interface ProblemOptions {
  params: { code: ProblemCode; values?: ProblemValues };
  path: string[];
}

/** Options for a schema's `refine`, so that form and server word its failure alike. */
export function problem(
  code: ProblemCode,
  { field, values }: { field?: string; values?: ProblemValues } = {},
): ProblemOptions {
  return { params: { code, values }, path: field ? [field] : [] };
}

function problemOf(issue: z.core.$ZodRawIssue): [ProblemCode, ProblemValues?] {
  if (issue.code === 'custom' && issue.params) {
    const { code, values } = issue.params as ProblemOptions['params'];
    return [code, values];
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') return ['required'];
  switch (issue.code) {
    case 'invalid_type':
      if (issue.expected === 'int') return ['not_whole_number'];
      if (issue.expected === 'number') return ['not_number'];
      return ['wrong_type', { expected: issue.expected }];
    case 'too_small': {
      const values = { min: Number(issue.minimum) };
      if (issue.origin === 'string') return ['too_short', values];
      return [issue.origin === 'array' ? 'too_few' : 'too_small', values];
    }
    case 'too_big': {
      const values = { max: Number(issue.maximum) };
      if (issue.origin === 'string') return ['too_long', values];
      return [issue.origin === 'array' ? 'too_many' : 'too_big', values];
    }
    case 'invalid_value':
      return ['not_one_of', { options: issue.values.join(', ') }];
    case 'invalid_format':
      if (issue.format === 'email') return ['not_email'];
      if (issue.format === 'date') return ['not_date'];
      return [issue.format === 'datetime' ? 'not_instant' : 'not_understood'];
    default:
      return ['not_understood'];
  }
}

/** The zod error map that turns every issue into a sentence from the catalogue. */
export function wordIssues(word: WordProblem): z.core.$ZodErrorMap {
  return (issue) => word(...problemOf(issue));
}
