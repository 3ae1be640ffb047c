import { MAX_MESSAGE_LENGTH } from '@dive/core/messages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconButton, Notice } from '@/components';
import { Input } from '@/components/form/Input';
import { useIsConnected } from './socket';
import { sendDraft, setDraft, useUnsent } from './unsent';

const ONE_LINE = 48;
const BOX = { minHeight: ONE_LINE, maxHeight: 128, paddingTop: 12, paddingBottom: 12 };

export function Composer({ peerId }: { peerId: string }): ReactNode {
  const { t } = useTranslation();
  const draft = useUnsent(({ drafts }) => drafts[peerId] ?? '');
  const isConnected = useIsConnected();
  const [contentHeight, setContentHeight] = useState(ONE_LINE);
  // A phone's box grows by itself, and at a fixed height iOS never reports its content's size.
  const measured = draft ? contentHeight : ONE_LINE;
  const height = Platform.OS === 'web' ? measured : 'auto';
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
          <Input
            multiline
            label={t('messages.box')}
            placeholder={t('messages.box')}
            invalid={isTooLong}
            value={draft}
            onChangeText={(text) => setDraft(peerId, text)}
            onContentSizeChange={({ nativeEvent }) =>
              setContentHeight(nativeEvent.contentSize.height)
            }
            style={{ minHeight: ONE_LINE, height: ONE_LINE }}
            contentStyle={{ ...BOX, height }}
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
