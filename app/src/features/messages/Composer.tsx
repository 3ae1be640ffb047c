import { activityRoutes } from '@dive/core/activities';
import { MAX_MESSAGE_LENGTH } from '@dive/core/messages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Notice, Row } from '@/components';
import { GrowingInput } from '@/components/form/GrowingInput';
import { useRouteQuery } from '@/lib/api';
import { onSendKey } from './send-key';
import { useIsConnected } from './socket';
import { sendDraft, setDraft, useUnsent } from './unsent';

/** The activity that `about` names goes with the first message, so that an organizer knows which. */
export function Composer({ peerId, about = '' }: { peerId: string; about?: string }): ReactNode {
  const { t } = useTranslation();
  const draft = useUnsent(({ drafts }) => drafts[peerId] ?? '');
  const isConnected = useIsConnected();
  const { length } = draft.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = isConnected && length > 0 && !isTooLong;
  const [topicId, setTopicId] = useState(about);
  const topic = useRouteQuery(
    activityRoutes.get,
    { params: { id: topicId } },
    { enabled: topicId !== '', offline: true },
  ).data;

  function send(): void {
    if (!canSend) return;
    sendDraft(peerId, topic?.id);
    setTopicId('');
  }

  return (
    <>
      {!isConnected && <Notice tone="amber" icon="wifi-off" message={t('messages.reconnecting')} />}
      {isTooLong && (
        <Notice tone="red" message={t('messages.tooLong', { length, max: MAX_MESSAGE_LENGTH })} />
      )}
      {topic && (
        <Row
          icon="calendar"
          title={topic.title}
          caption={t('messages.topic.caption')}
          trailing={
            <IconButton
              icon="x"
              label={t('messages.topic.remove')}
              onPress={() => setTopicId('')}
            />
          }
        />
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <GrowingInput
            label={t('messages.box')}
            placeholder={t('messages.box')}
            invalid={isTooLong}
            value={draft}
            onChangeText={(text) => setDraft(peerId, text)}
            onKeyPress={onSendKey(send)}
          />
        </View>
        <IconButton
          filled
          square
          icon="send"
          label={t('messages.send')}
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </>
  );
}
