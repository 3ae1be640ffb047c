import type { TextInputProps } from 'react-native';

/** On a phone, Return starts a new line. */
export function onSendKey(_send: () => void): TextInputProps['onKeyPress'] {
  return undefined;
}
