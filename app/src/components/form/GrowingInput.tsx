import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Input, type InputProps } from './Input';

const ONE_LINE = 48;
const BOX = { minHeight: ONE_LINE, maxHeight: 128, paddingTop: 12, paddingBottom: 12 };

/** A text box of one line that grows with its text, and scrolls after a few lines. */
export function GrowingInput(props: InputProps): ReactNode {
  const [contentHeight, setContentHeight] = useState(ONE_LINE);
  // A phone's box grows by itself, and at a fixed height iOS never reports its content's size.
  const measured = props.value ? contentHeight : ONE_LINE;
  const height = Platform.OS === 'web' ? measured : 'auto';
  return (
    <Input
      {...props}
      multiline
      onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
      style={{ minHeight: ONE_LINE, height: ONE_LINE }}
      contentStyle={{ ...BOX, height }}
    />
  );
}
