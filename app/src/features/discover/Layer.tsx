import type { ReactNode } from 'react';
import { View } from 'react-native';

interface LayerProps {
  isHidden: boolean;
  /** Fills its parent, beneath what else is there. */
  isBehind?: boolean;
  children: ReactNode;
}

/** Hidden, it keeps its views. `display: none` destroys them on iOS, and the map loses its place. */
export function Layer({ isHidden, isBehind, children }: LayerProps): ReactNode {
  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      pointerEvents={isHidden ? 'none' : 'auto'}
      className={`${isHidden || isBehind ? 'absolute inset-0' : 'flex-1'} ${isHidden ? 'invisible' : ''}`}
    >
      {children}
    </View>
  );
}
