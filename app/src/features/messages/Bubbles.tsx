import type { Message } from '@dive/core/messages';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Row, Text } from '@/components';
import { formatInstant } from '@/lib/dates';
import { confirm } from '@/stores/confirmation';
import { formatSentAt } from './sent-time';
import { useIsConnected } from './socket';
import { forgetOutgoing, transmit, type Outgoing } from './unsent';

function Bubble({ text, isMine }: { text: string; isMine: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'max-w-[85%] rounded-[20px] border px-3.5 py-2',
        isMine ? 'rounded-br-md border-accent bg-accent' : 'rounded-bl-md border-line bg-card',
      )}
    >
      <Text selectable tone={isMine ? 'onAccent' : 'title'}>
        {text}
      </Text>
    </View>
  );
}

export function MessageBubble({
  message,
  isMine,
}: {
  message: Message;
  isMine: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { body, activity, createdAt, readAt } = message;
  const time = formatSentAt(createdAt);
  return (
    <View className={clsx('gap-1', isMine ? 'items-end' : 'items-start')}>
      {activity && (
        <Card className="w-[85%] max-w-sm">
          <Row
            icon="calendar"
            title={activity.title}
            caption={`${formatInstant(activity.startAt, activity.timeZone)} · ${activity.placeName}`}
            onPress={() => router.push(`/activity/${activity.id}`)}
          />
        </Card>
      )}
      {(body !== '' || !activity) && (
        <Bubble text={body || t('messages.activityGone')} isMine={isMine} />
      )}
      <Text variant="caption" className="px-1">
        {isMine ? `${time} · ${t(readAt ? 'messages.state.read' : 'messages.state.sent')}` : time}
      </Text>
    </View>
  );
}

export function OutgoingBubble({ message }: { message: Outgoing }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { body, clientId, failure } = message;

  async function discard(): Promise<void> {
    const question = { title: t('messages.discard'), confirmLabel: t('common.delete') };
    if (await confirm(question)) forgetOutgoing(clientId);
  }

  return (
    <View className="items-end gap-1">
      <Bubble text={body} isMine />
      {failure === undefined ? (
        <Text variant="caption" className="px-1">
          {t(isConnected ? 'messages.state.sending' : 'messages.state.unconfirmed')}
        </Text>
      ) : (
        <>
          <Text variant="caption" tone="red" role="alert" className="px-1 text-right">
            {t('messages.state.refused', { reason: failure }).trim()}
          </Text>
          <View className="flex-row gap-4 px-1">
            <Button variant="link" label={t('common.delete')} onPress={discard} />
            <Button
              variant="link"
              label={t('common.retry')}
              disabled={!isConnected}
              onPress={() => transmit(message)}
            />
          </View>
        </>
      )}
    </View>
  );
}
