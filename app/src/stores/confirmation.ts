import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** Names what will happen, such as "Delete card". */
  confirmLabel: string;
  cancelLabel?: string;
}

export const useConfirmation = create<{
  question: Question | null;
  answer: ((yes: boolean) => void) | null;
}>(() => ({
  question: null,
  answer: null,
}));

/** Asks before something that cannot be undone. `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmation.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useConfirmation.setState({ answer: null });
      resolve(yes);
    };
    useConfirmation.setState({ question, answer });
  });
}
