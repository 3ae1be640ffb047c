import { useEffect, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useIsWide } from '@/theme';
import { ThemeScope } from '@/theme/ThemeScope';
import { recoverFocus } from '../keyboard/screen-focus.web';
import type { SheetFrameProps } from './frame';

export { Fragment as SheetProvider } from 'react';
export { TextInput as SheetTextInput } from 'react-native';

/** The web's Modal keeps focus inside and closes on Escape; the bottom sheet does neither. */
export function SheetFrame({ open, onClose, label, children }: SheetFrameProps): ReactNode {
  const isWide = useIsWide();
  // The Modal forgets what opened it if a field inside takes the focus first.
  useEffect(() => (open ? recoverFocus : undefined), [open]);
  if (!open) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <ThemeScope>
        <View
          className={`flex-1 items-center pt-6 ${isWide ? 'justify-center pb-6' : 'justify-end'}`}
        >
          <View className="absolute inset-0 bg-backdrop" onPointerUp={onClose} />
          <View
            className={`max-h-full w-full max-w-[520px] bg-card ${isWide ? 'rounded-[28px]' : 'rounded-t-[28px]'}`}
          >
            <View
              className={`my-2.5 h-1 w-11 self-center rounded-full ${isWide ? '' : 'bg-line'}`}
            />
            <ScrollView>{children}</ScrollView>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
