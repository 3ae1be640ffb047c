import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { create } from 'zustand';

/** What was typed in the sheet, for its other forms to start from. It goes when the sheet closes. */
export const useTyped = create(() => ({
  email: '',
  password: '',
  displayName: '',
  username: '',
  linkSentTo: '',
  isPasting: false,
}));

export function useKeepTyped<Values extends FieldValues>({
  subscribe,
}: Pick<UseFormReturn<Values>, 'subscribe'>): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useTyped.setState(values as FieldValues),
      }),
    [subscribe],
  );
}
