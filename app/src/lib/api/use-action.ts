import type { Route } from '@dive/core/contract';
import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/stores/toast';
import { afterSignIn } from '@/stores/session';
import { errorMessage, needsSignIn } from './error';
import { refresh } from './queries';

interface ActionOptions<Input, Reply> {
  write(input: Input): Promise<Reply>;
  /** The routes whose replies the write changes. */
  refreshes?: Route[];
  /** Shows the change at once, and returns what undoes that if the write is refused. */
  optimistic?(input: Input): () => void;
  onDone?(reply: Reply, input: Input): void;
}

export interface Action<Input> {
  run(input: Input): void;
  busy: boolean;
}

/** A write behind one tap. A guest signs in first, and a refusal is shown with its reason. */
export function useAction<Reply, Input = void>(
  options: ActionOptions<Input, Reply>,
): Action<Input> {
  const { write, refreshes = [], optimistic, onDone } = options;
  const mutation = useMutation({
    mutationFn: (input: Input) => write(input),
    onMutate: (input) => ({ undo: optimistic?.(input) }),
    onSuccess: (reply, input) => onDone?.(reply, input),
    onError: (error, _, started) => {
      started?.undo?.();
      if (!needsSignIn(error)) showToast(errorMessage(error));
    },
    onSettled: () => void refresh(...refreshes),
  });
  return { run: (input) => afterSignIn(() => mutation.mutate(input))(), busy: mutation.isPending };
}
