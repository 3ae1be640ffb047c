import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, type ButtonProps } from '@/components';
import { afterSignIn } from '@/stores/session';

interface SendToBuddyProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  text?: string;
  activityId?: string;
}

/** A button that sends a text or an activity to a friend, as a private message. */
export function SendToBuddy({ text, activityId, ...button }: SendToBuddyProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('messages.buddy.action');
  return (
    <>
      <Button
        variant="outline"
        icon="send"
        label={title}
        {...button}
        onPress={afterSignIn(() => setOpen(true))}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        {null}
      </Sheet>
    </>
  );
}
