import type { FocusProps } from './select-on-focus';

/**
 * react-native-web selects in a timer, since Safari undoes an earlier selection. A busy browser runs
 * that after the first key, which the second key then replaces. So a key calls the timer off.
 */
export const selectOnFocus = (onFocus: FocusProps['onFocus']): FocusProps => ({
  selectTextOnFocus: false,
  onFocus(event) {
    const box = event.target as unknown as HTMLInputElement;
    box.select();
    const again = setTimeout(() => document.activeElement === box && box.select());
    box.addEventListener('input', () => clearTimeout(again), { once: true });
    onFocus?.(event);
  },
});
