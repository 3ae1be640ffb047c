import { createContext, type ReactNode } from 'react';

export interface SheetFrameProps {
  open: boolean;
  onClose(): void;
  label: string;
  children: ReactNode;
}

/** True inside a sheet, where a text input has to tell the sheet about the keyboard. */
export const InSheet = createContext(false);
