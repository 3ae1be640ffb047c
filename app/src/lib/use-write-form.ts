import { wordIssues, type Route } from '@dive/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { isCancel } from 'axios';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { ensureSignedIn } from '@/stores/session';
import { ApiError, errorMessage, needsSignIn, refresh } from './api';
import { i18n, wordProblem } from './i18n';

interface WriteFormOptions<Values, Valid, Reply> {
  /** The route's own schema from core, or one that is built from it. */
  schema: z.ZodType<Valid, Values>;
  defaultValues: DefaultValues<Values>;
  write(values: Valid, signal: AbortSignal): Promise<Reply>;
  /** The routes whose replies the write changes. */
  refreshes?: Route[];
  onDone?(reply: Reply): void;
}

interface FormOutcome {
  tone: 'red' | 'good';
  message: string;
}

/** What a submit button and a leave guard need of a form. */
export interface Submission {
  /** Validates and writes. Called while a write is under way, it gives that one up. */
  submit(): void;
  busy: boolean;
  outcome: FormOutcome | null;
  isDirty: boolean;
  isSaved(): boolean;
  /** For a diver who leaves: a slow write that ends later no longer navigates. */
  abandon(): void;
}

export type WriteForm<Values extends FieldValues, Valid> = UseFormReturn<Values, unknown, Valid> &
  Submission;

const unfinishedSteps = new WeakMap<object, Set<() => Promise<void>>>();

/** Has a form await `step`, such as an upload, before it is validated. Returns what withdraws it. */
export function beforeSubmit(control: object, step: () => Promise<void>): () => void {
  const steps = unfinishedSteps.get(control) ?? new Set();
  unfinishedSteps.set(control, steps.add(step));
  return () => void steps.delete(step);
}

/** A form that writes to the server. Whatever goes wrong, its content stays. */
export function useWriteForm<Values extends FieldValues, Valid, Reply>(
  options: WriteFormOptions<Values, Valid, Reply>,
): WriteForm<Values, Valid> {
  const { schema, defaultValues, write, refreshes = [], onDone } = options;
  const form = useForm<Values, unknown, Valid>({
    resolver: zodResolver(schema, { error: wordIssues(wordProblem) }),
    defaultValues,
  });
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<FormOutcome | null>(null);
  const attempt = useRef<AbortController>(null);
  const saved = useRef(false);

  const checkFields = i18n.t('common.form.checkFields');
  const pointAtFields = (): void => setOutcome({ tone: 'red', message: checkFields });
  const hasErrors = Object.keys(form.formState.errors).length > 0;

  async function explain(error: unknown): Promise<void> {
    if (needsSignIn(error)) {
      if (await ensureSignedIn())
        setOutcome({ tone: 'good', message: i18n.t('common.form.signedIn') });
      return;
    }
    const reasons = Object.entries(error instanceof ApiError ? error.fields : {});
    const onScreen = reasons.filter(([name]) => form.control._names.mount.has(name));
    for (const [name, message] of onScreen)
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    if (onScreen.length > 0 && onScreen.length === reasons.length) pointAtFields();
    else setOutcome({ tone: 'red', message: errorMessage(error) });
  }

  async function send(values: Valid): Promise<void> {
    attempt.current?.abort();
    const { signal } = (attempt.current = new AbortController());
    setOutcome(null);
    setBusy(true);
    try {
      const reply = await write(values, signal);
      saved.current = true;
      void refresh(...refreshes);
      if (!signal.aborted) onDone?.(reply);
    } catch (error) {
      if (!signal.aborted) void explain(error);
    } finally {
      if (!signal.aborted) setBusy(false);
    }
  }

  async function submit(): Promise<void> {
    const steps = [...(unfinishedSteps.get(form.control) ?? [])];
    if (steps.length > 0) {
      setOutcome(null);
      setBusy(true);
      try {
        await Promise.all(steps.map((step) => step()));
      } catch (error) {
        return isCancel(error) ? undefined : void explain(error);
      } finally {
        setBusy(false);
      }
    }
    await form.handleSubmit(send, pointAtFields)();
  }

  return {
    ...form,
    submit: () => void submit(),
    busy,
    outcome: outcome?.message === checkFields && !hasErrors ? null : outcome,
    isDirty: form.formState.isDirty,
    isSaved: () => saved.current,
    abandon: () => attempt.current?.abort(),
  };
}
