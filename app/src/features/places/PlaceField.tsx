import type { Position } from '@dive/core/geo';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Bound } from '@/components';
import { SearchPicker } from './SearchPicker';

interface NamedPosition extends Position {
  name: string;
}

/** A town or other place, by search. The form gets a `NamedPosition`, or null. */
export function PlaceField<Values extends FieldValues, Valid>(
  props: Bound<Values, Valid> & { optional?: boolean },
): ReactNode {
  const { control, name, optional, ...labels } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <SearchPicker
      {...labels}
      error={fieldState.error?.message}
      value={(field.value as NamedPosition | null)?.name}
      prompt={t('places.search.place')}
      finds={['places']}
      onChoose={({ lat, lon, place }) => field.onChange({ name: place?.label, lat, lon })}
      onClear={optional ? () => field.onChange(null) : undefined}
    />
  );
}
