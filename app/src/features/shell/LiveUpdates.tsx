import type { ReactNode } from 'react';
import { useLiveUpdates } from '@/features/messages/use-live-updates';
import { PushBanner } from '@/features/notifications/PushBanner';
import { useUserId } from '@/stores/session';

/** What the server says unasked: messages, presence and pushes. */
export function LiveUpdates(): ReactNode {
  useLiveUpdates();
  const userId = useUserId();
  return userId ? <PushBanner key={userId} /> : null;
}
