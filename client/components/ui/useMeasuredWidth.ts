import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, and the `onLayout` handler that measures it. */
export function useMeasuredWidth(initialWidth = 0) {
  const [width, setWidth] = useState(initialWidth);
  return [width, (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width)] as const;
}
