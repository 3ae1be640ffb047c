// The real sheet hangs under jest and its official mock is always open. This one opens and closes.
import { Fragment, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, ScrollView, TextInput } from 'react-native';

export const BottomSheetModalProvider = Fragment;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetBackdrop = () => null;

export function BottomSheetModal({ ref, children, onDismiss }) {
  const [open, setOpen] = useState(false);
  const status = useRef('gone');
  useImperativeHandle(
    ref,
    () => ({
      present() {
        if (status.current === 'stuck') return;
        status.current = 'shown';
        setOpen(true);
      },
      // As in the library, a sheet that is dismissed when it has gone waits for ever to close.
      dismiss() {
        status.current = status.current === 'gone' ? 'stuck' : 'gone';
        setOpen(false);
      },
    }),
    [],
  );

  function closeItself() {
    status.current = 'gone';
    setOpen(false);
    onDismiss();
  }
  if (!open) return null;
  return (
    <>
      <Pressable testID="sheet-backdrop" onPress={closeItself} />
      {children}
    </>
  );
}
