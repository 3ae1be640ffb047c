import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button, COLUMN, SearchField } from '@/components';
import { useBackButton } from '@/lib/use-back-button';
import { FONT } from '@/theme';
import { changeSearch, lookIn } from './changes';
import type { Search } from './search';
import { submit } from './suggestions/reading';
import { Suggestions } from './suggestions/Suggestions';
import { wordWhere } from './word-where';

const CHOSEN = { fontFamily: FONT.semibold, fontSize: 14 };

interface SearchBarProps {
  search: Search;
  /** While it is, the suggestions fill the bar's parent. */
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  /** The buttons beside the closed field. */
  children: ReactNode;
}

export function SearchBar({ search, isOpen, onOpenChange, children }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState<string | null>(null);
  const { text, where } = search;
  const hasChoice = text !== '' || where !== null;

  function close(): void {
    field.current?.blur();
    setTyped(null);
    onOpenChange(false);
  }

  function clear(): void {
    if (text) changeSearch({ text: '' });
    else lookIn(null);
    setTyped(isOpen ? '' : null);
    if (isOpen) field.current?.focus();
  }

  useBackButton(isOpen, close);

  return (
    <>
      <View className={`${COLUMN} flex-row items-center gap-2 pt-3.5`}>
        <View className="flex-1">
          <SearchField
            ref={field}
            label={t('discover.search.label')}
            value={typed ?? (text || (where ? wordWhere(where) : ''))}
            selectTextOnFocus
            contentStyle={hasChoice && !isOpen ? CHOSEN : undefined}
            onFocus={() => onOpenChange(true)}
            onChangeText={(changed) => {
              setTyped(changed);
              onOpenChange(true);
            }}
            onClear={clear}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
            onSubmitEditing={() =>
              typed === null ? close() : void submit(typed.trim()).then(close)
            }
          />
        </View>
        {isOpen ? <Button variant="link" label={t('common.cancel')} onPress={close} /> : children}
      </View>
      {isOpen && <Suggestions typed={typed?.trim() ?? ''} onDone={close} />}
    </>
  );
}
