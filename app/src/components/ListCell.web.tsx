import type { ReactNode, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

/** Recycled rows stand in the page in any order, so each tells the keyboard its place. */
export function ListCell({
  index,
  style,
  ...cell
}: ViewProps & { index: number; ref?: Ref<View> }): ReactNode {
  const order = { readingOrder: String(index) } as ViewStyle;
  return <View {...cell} className="list-cell" style={[style, order]} />;
}
