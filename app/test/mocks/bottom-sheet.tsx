// The real sheet hangs under jest and its official mock is always open. This one opens and closes.
import { Fragment, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

export const BottomSheetModalProvider = Fragment;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetBackdrop = () => null;

export function BottomSheetModal({ ref, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(
    ref,
    () => ({ present: () => setOpen(true), dismiss: () => setOpen(false) }),
    [],
  );
  return open ? children : null;
}
