/** The value is YYYY-MM-DD or HH:mm. It belongs to no zone. */
export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  onChange(value: string | null): void;
  invalid?: boolean;
  /** Offers a way to empty the field. */
  optional?: boolean;
}
