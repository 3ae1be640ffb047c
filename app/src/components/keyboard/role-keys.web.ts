import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/**
 * What react-native-web leaves out: Enter follows a link that has no `href`, Space makes a choice,
 * and arrows move within a group of choices.
 */
function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget: control } = event;
  const role = control.getAttribute('role');
  if (role === 'link' && key === 'Enter') control.click();
  if (role === 'link' || role === 'button' || event.altKey || event.metaKey) return;
  if (key === ' ') {
    event.preventDefault();
    if (!event.repeat) control.click();
  }

  const step = STEPS[key];
  if (!step || role === 'checkbox') return;
  event.preventDefault();
  const group = [...(control.parentElement?.children ?? [])].filter(
    (sibling): sibling is HTMLElement => sibling.getAttribute('role') === role,
  );
  const next = group.at((group.indexOf(control) + step) % group.length);
  next?.focus();
  if (role === 'radio') next?.click();
}

export const roleKeys = { onKeyDown };
