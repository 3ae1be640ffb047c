import type { Person } from '@dive/core/accounts';
import { messageRoutes } from '@dive/core/messages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, type ButtonProps } from '@/components';
import { FriendPicker } from '@/features/friends/FriendPicker';
import { call, useAction } from '@/lib/api';
import { randomId } from '@/lib/random-id';
import { afterSignIn } from '@/stores/session';
import { showToast } from '@/stores/toast';

interface SendToBuddyProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  text?: string;
  activityId?: string;
}

/** A button that sends a text or an activity to a friend, as a private message. */
export function SendToBuddy({ text, activityId, ...button }: SendToBuddyProps): ReactNode {
  const { t } = useTranslation();
  // New each time that the sheet opens, so that a second tap on one friend sends nothing twice.
  const [attempt, setAttempt] = useState<string>();
  const close = (): void => setAttempt(undefined);
  const title = t('messages.buddy.action');
  const send = useAction({
    write: ({ id: to }: Person) =>
      call(messageRoutes.send, {
        body: { to, body: text, activityId, clientId: `${attempt} ${to}` },
      }),
    refreshes: [messageRoutes.conversations, messageRoutes.history],
    onDone(_, { displayName }) {
      close();
      showToast(t('messages.buddy.sent', { name: displayName }));
    },
  });

  return (
    <>
      <Button
        variant="outline"
        icon="send"
        label={title}
        {...button}
        onPress={afterSignIn(() => setAttempt(randomId()))}
      />
      <Sheet open={attempt !== undefined} onClose={close} title={title}>
        <FriendPicker onPick={send.run} />
      </Sheet>
    </>
  );
}
