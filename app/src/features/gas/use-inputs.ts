import { parseDecimal, wordIssues } from '@dive/core/contract';
import type { GasInputName } from '@dive/core/gas';
import type * as z from 'zod';
import { wordProblem } from '@/lib/i18n';
import { useEntries, useLinkedDepth, type EntryName } from './entries';

interface InputSpec {
  name: GasInputName;
  /** Where its text is kept. */
  entry: EntryName;
  optional?: boolean;
}

export interface InputState extends InputSpec {
  text: string;
  value: number | undefined;
  error: string | undefined;
}

interface Inputs<Valid> {
  fields: InputState[];
  /** Undefined while a field is wrong, or a required one is blank. */
  valid: Valid | undefined;
}

export function useInputs<Valid>(schema: z.ZodType<Valid>, specs: InputSpec[]): Inputs<Valid> {
  useLinkedDepth();
  const entries = useEntries();
  const read = specs.map((spec) => {
    const text = entries[spec.entry];
    return { ...spec, text, value: text.trim() === '' ? undefined : parseDecimal(text) };
  });
  const parsed = schema.safeParse(
    Object.fromEntries(read.map(({ name, value }) => [name, value])),
    {
      error: wordIssues(wordProblem),
    },
  );
  // The schema would give a blank field its default, which the diver could not see.
  const hasBlank = read.some(({ value, optional }) => value === undefined && !optional);
  return {
    fields: read.map((field) => ({
      ...field,
      error:
        field.value === undefined
          ? undefined
          : parsed.error?.issues.find(({ path }) => path[0] === field.name)?.message,
    })),
    valid: hasBlank ? undefined : parsed.data,
  };
}
