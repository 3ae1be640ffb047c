import type { NewPost, Post } from '@dive/core/discussions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, SubmitNotice, Text, TextField } from '@/components';
import type { WriteForm } from '@/lib/use-write-form';

interface ComposerProps {
  form: WriteForm<NewPost, NewPost>;
  /** The post being answered. */
  parent: Post | null;
  onStopReplying(): void;
}

export function Composer({ form, parent, onStopReplying }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const name = parent?.author?.displayName ?? t('common.deletedAccount');
  return (
    <>
      <SubmitNotice form={form} />
      {parent && (
        <View className="flex-row items-center gap-2 rounded-2xl bg-soft py-1 pl-3 pr-1">
          <Text variant="caption" tone="text" numberOfLines={2} className="flex-1">
            {`${name}: ${parent.body}`}
          </Text>
          <IconButton icon="x" label={t('discussions.stopReplying')} onPress={onStopReplying} />
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <TextField
          grows
          className="flex-1"
          control={form.control}
          name="body"
          label={t(parent ? 'discussions.yourReply' : 'discussions.yourPost')}
        />
        <IconButton
          filled
          square
          icon="send"
          label={t('discussions.send')}
          disabled={form.busy}
          onPress={form.submit}
        />
      </View>
    </>
  );
}
