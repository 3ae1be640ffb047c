import type { TextInputProps } from 'react-native';

export type FocusProps = Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'>;

export const selectOnFocus = (onFocus: FocusProps['onFocus']): FocusProps => ({
  selectTextOnFocus: true,
  onFocus,
});
