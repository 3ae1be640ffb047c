import { use, type ReactNode, type Ref } from 'react';
import { TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { withFontScale } from '../font-scale';
import { selectOnFocus } from '../keyboard/select-on-focus';
import { InSheet } from '../sheet/frame';
import { SheetTextInput } from '../sheet/SheetFrame';

export interface InputProps extends Omit<
  TextInputProps,
  'selectionColor' | 'cursorColor' | 'className'
> {
  label: string;
  invalid?: boolean;
  /** Styles the text, where `style` styles the box. */
  contentStyle?: TextInputProps['style'];
  ref?: Ref<NativeInput>;
}

/** The one text box. `label` is spoken; `Field` draws it. */
export function Input({ label, invalid, style, ...props }: InputProps): ReactNode {
  const Box = (use(InSheet) ? SheetTextInput : NativeInput) as typeof NativeInput;
  const size = props.multiline
    ? { minHeight: 24 + withFontScale(80) }
    : { height: Math.max(48, withFontScale(28)) };
  return (
    <TextInput
      mode="outlined"
      accessibilityLabel={label}
      aria-invalid={invalid}
      error={invalid}
      outlineStyle={{ borderRadius: 16 }}
      style={[{ fontSize: 16 }, size, style]}
      contentStyle={props.multiline ? { paddingTop: 12, paddingBottom: 12 } : undefined}
      render={(box) => <Box {...box} />}
      {...props}
      {...(props.selectTextOnFocus && selectOnFocus(props.onFocus))}
    />
  );
}
