import type { TextInputProps } from 'react-native';

/** Enter sends on a computer. Shift+Enter, and Enter on a touch screen, start a new line. */
export function onSendKey(send: () => void): TextInputProps['onKeyPress'] {
  return (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || !matchMedia('(pointer: fine)').matches)
      return;
    event.preventDefault();
    send();
  };
}
