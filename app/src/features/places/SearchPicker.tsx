import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Field, Icon, IconButton, Sheet, Text, type FieldProps } from '@/components';
import { PlaceSearch, type PlaceSearchProps } from './PlaceSearch';

interface SearchPickerProps extends FieldProps, PlaceSearchProps {
  /** What is chosen now, in words. */
  value?: string | null;
  /** Offers a way to empty the field. */
  onClear?(): void;
  /** Goes under the box, above the error or hint. */
  children?: ReactNode;
  /** Lets a form move the focus here when the field is refused. */
  ref?: Ref<View>;
}

/** A field that opens a search for places in a sheet. */
export function SearchPicker({ ref, ...props }: SearchPickerProps): ReactNode {
  const { label, hint, error, className, value, onClear, onChoose, children, ...search } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="flex-row items-center gap-2">
        <Pressable
          ref={ref}
          role="button"
          aria-label={value ? `${label}: ${value}` : label}
          onPress={() => setOpen(true)}
          className={`min-h-12 flex-1 flex-row items-center gap-2 rounded-2xl border bg-card px-4 py-1 active:opacity-70 ${error ? 'border-red' : 'border-line'}`}
        >
          <Text tone={value ? 'title' : 'muted'} className="flex-1">
            {value || search.prompt}
          </Text>
          <Icon name="search" tone="muted" />
        </Pressable>
        {onClear && value ? (
          <IconButton icon="x" label={t('common.form.clear', { label })} onPress={onClear} />
        ) : null}
      </View>
      {children}
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <PlaceSearch
          {...search}
          onChoose={(choice) => {
            setOpen(false);
            onChoose(choice);
          }}
        />
      </Sheet>
    </Field>
  );
}
