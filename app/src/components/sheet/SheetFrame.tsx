import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/lib/use-back-button';
import { useColors } from '@/theme';
import type { SheetFrameProps } from './frame';

export {
  BottomSheetModalProvider as SheetProvider,
  BottomSheetTextInput as SheetTextInput,
} from '@gorhom/bottom-sheet';

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export function SheetFrame({ open, onClose, label, children }: SheetFrameProps): ReactNode {
  const sheet = useRef<BottomSheetModal>(null);
  const isShown = useRef(false);
  const insets = useSafeAreaInsets();
  const colors = useColors();
  useBackButton(open, onClose);

  useEffect(() => {
    if (!open) return;
    const shown = sheet.current;
    // The keyboard of a field beneath would cover the sheet.
    Keyboard.dismiss();
    isShown.current = true;
    shown?.present();
    return () => {
      // Dismissed once it has gone, as after a swipe, the library's sheet does not open again.
      if (isShown.current) shown?.dismiss();
      isShown.current = false;
    };
  }, [open]);

  function noteGone(): void {
    if (!isShown.current) return;
    isShown.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheet}
      // Left accessible, the sheet is read out as one slider and hides its content.
      accessible={false}
      accessibilityLabel={label}
      stackBehavior="push"
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      onDismiss={noteGone}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: 28 }}
      handleIndicatorStyle={{ backgroundColor: colors.line, width: 44 }}
    >
      <BottomSheetScrollView
        accessibilityViewIsModal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
