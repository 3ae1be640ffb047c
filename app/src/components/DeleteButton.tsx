import type { ReactNode } from 'react';
import { confirm, type Question } from '@/stores/confirmation';
import { Button } from './Button';

interface DeleteButtonProps extends Pick<Question, 'title' | 'message'> {
  /** On the button, and on the answer that goes ahead. */
  label: string;
  busy: boolean;
  onConfirmed(): void;
}

/** Asks first, with `title` and `message`. */
export function DeleteButton({
  label,
  busy,
  onConfirmed,
  ...question
}: DeleteButtonProps): ReactNode {
  async function ask(): Promise<void> {
    if (await confirm({ ...question, confirmLabel: label })) onConfirmed();
  }
  return <Button variant="danger" icon="trash-2" label={label} busy={busy} onPress={ask} />;
}
