import type { FocusProps } from './select-on-focus';

/**
 * react-native-web selects in a timer. A busy browser runs that after the first key, which the
 * second key then replaces.
 */
export const selectOnFocus = (onFocus: FocusProps['onFocus']): FocusProps => ({
  selectTextOnFocus: false,
  onFocus(event) {
    (event.target as unknown as HTMLInputElement).select();
    onFocus?.(event);
  },
});
