import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

let focusScreenInFront: (() => void) | undefined;

/** Hands the focus back to the screen in front, once what held it has been hidden or removed. */
export function recoverFocus(): void {
  requestAnimationFrame(() => focusScreenInFront?.());
}

function takesFocus(element: HTMLElement): boolean {
  // A text box would bring up the keyboard of a touch screen.
  if (element.matches('input, textarea')) return false;
  if (!element.hasAttribute('tabindex')) element.tabIndex = -1;
  element.focus({ preventScroll: true });
  return document.activeElement === element;
}

/**
 * A screen that comes to the front takes the focus: at its heading, and after Back where it was.
 * Returns the ref for the screen's root.
 */
export function useScreenFocus(): RefObject<View | null> {
  const root = useRef<View>(null);
  // The control and its ancestors, since the control may be gone or disabled by then.
  const lastPath = useRef<HTMLElement[]>([]);

  useFocusEffect(
    useCallback(() => {
      const screen = root.current as HTMLElement | null;
      if (!screen) return;
      function remember(event: FocusEvent): void {
        const path = event.composedPath() as HTMLElement[];
        lastPath.current = path.slice(0, path.indexOf(event.currentTarget as HTMLElement));
      }
      screen.addEventListener('focusin', remember);
      focusScreenInFront = () => {
        const holder = document.activeElement;
        if (screen.contains(holder) || document.querySelector('[aria-modal]')) return;
        [...lastPath.current, ...screen.querySelectorAll('h1')].some(takesFocus);
      };
      recoverFocus();
      return () => screen.removeEventListener('focusin', remember);
    }, []),
  );
  return root;
}
