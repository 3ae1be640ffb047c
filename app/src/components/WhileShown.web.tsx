import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/** A covered screen measures zero, and a list would mount row after row to fill its window. */
export function WhileShown({ children }: { children: ReactNode }): ReactNode {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
