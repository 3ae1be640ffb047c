import { create } from 'zustand';

export const useToast = create<{ message: string; serial: number; visible: boolean }>(() => ({
  message: '',
  serial: 0,
  visible: false,
}));

export function showToast(message: string): void {
  useToast.setState(({ serial }) => ({ message, serial: serial + 1, visible: true }));
}
