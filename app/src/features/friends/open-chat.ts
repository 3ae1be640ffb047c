import type { Person } from '@dive/core/accounts';
import { router } from 'expo-router';
import { afterSignIn } from '@/stores/session';

export function openChat({ username }: Person): () => void {
  return afterSignIn(() => router.push(`/chat/${username}`));
}
