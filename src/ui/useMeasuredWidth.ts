import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Tracks the width of the view that receives `onLayout`. It is `estimatedWidth` until measured. */
export function useMeasuredWidth(estimatedWidth: number): {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [measuredWidth, setMeasuredWidth] = useState<number>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view in a hidden tab reports a width of 0.
    if (layout.width > 0) {
      setMeasuredWidth(layout.width);
    }
  }

  return { width: measuredWidth ?? estimatedWidth, onLayout: handleLayout };
}
