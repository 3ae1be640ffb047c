import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Input, type InputProps } from './form/Input';
import { Icon } from './Icon';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
  /** What the cross does. It empties the text when this is left out. */
  onClear?(): void;
}

/** `label` is also the placeholder. */
export function SearchField({ onClear, ...input }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <Input
        placeholder={input.label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        style={{ paddingLeft: 26, paddingRight: input.value ? 26 : 0 }}
        {...input}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" tone="muted" />
      </View>
      {input.value !== '' && (
        <Pressable
          role="button"
          aria-label={t('common.clearSearch')}
          onPress={() => (onClear ? onClear() : input.onChangeText(''))}
          className="absolute right-0.5 h-11 w-11 items-center justify-center active:opacity-70"
        >
          <Icon name="x" tone="muted" />
        </Pressable>
      )}
    </View>
  );
}
