import { MAX_MESSAGE_LENGTH } from '@dive/core/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Notice } from '@/components';
import { GrowingInput } from '@/components/form/GrowingInput';
import { useIsConnected } from './socket';
import { sendDraft, setDraft, useUnsent } from './unsent';

export function Composer({ peerId }: { peerId: string }): ReactNode {
  const { t } = useTranslation();
  const draft = useUnsent(({ drafts }) => drafts[peerId] ?? '');
  const isConnected = useIsConnected();
  const { length } = draft.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  return (
    <>
      {!isConnected && <Notice tone="amber" icon="wifi-off" message={t('messages.reconnecting')} />}
      {isTooLong && (
        <Notice tone="red" message={t('messages.tooLong', { length, max: MAX_MESSAGE_LENGTH })} />
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <GrowingInput
            label={t('messages.box')}
            placeholder={t('messages.box')}
            invalid={isTooLong}
            value={draft}
            onChangeText={(text) => setDraft(peerId, text)}
          />
        </View>
        <IconButton
          filled
          square
          icon="send"
          label={t('messages.send')}
          disabled={!isConnected || length === 0 || isTooLong}
          onPress={() => sendDraft(peerId)}
        />
      </View>
    </>
  );
}
