import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { withFontScale } from './font-scale';
import { roleKeys } from './keyboard/role-keys';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ options, value, onChange }: SegmentedProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-2xl bg-soft p-1">
      {options.map((option) => (
        <Pressable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          {...roleKeys}
          style={options.length > 3 ? undefined : { minWidth: withFontScale(68) }}
          className={clsx(
            'min-h-11 items-center justify-center rounded-xl active:opacity-70',
            // Four equal shares of a small phone would break a long word.
            options.length > 3 ? 'grow px-1' : 'flex-1 px-2',
            option.value === value && 'bg-card',
          )}
        >
          <Text
            variant="control"
            tone={option.value === value ? 'accent' : 'text'}
            className="text-center"
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
