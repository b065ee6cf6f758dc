import {
  createContext,
  type ReactNode,
  type RefObject,
  useCallback,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { VerticalSpan } from '@/ui/sheet/scrollOffset';

const ViewportContext = createContext<RefObject<View | null> | null>(null);

/** Wraps the scroll view that holds charts, so a partly hidden chart keeps its tooltip visible. */
export function ChartViewport({ children }: { children: ReactNode }): ReactNode {
  const viewportRef = useRef<View>(null);

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <ViewportContext value={viewportRef}>{children}</ViewportContext>
    </View>
  );
}

/** Tracks the enclosing `ChartViewport` relative to `plotRef`. It is `null` until measured. */
export function useChartViewport(plotRef: RefObject<View | null>): {
  viewport: VerticalSpan | null;
  measureViewport: () => void;
} {
  const viewportRef = useRequiredContext(ViewportContext, 'ViewportContext');
  const [viewport, setViewport] = useState<VerticalSpan | null>(null);

  const measureViewport = useCallback(() => {
    plotRef.current?.measureInWindow((_plotLeft, plotTop) => {
      viewportRef.current?.measureInWindow((_left, top, _width, height) => {
        setViewport({ top: top - plotTop, height });
      });
    });
  }, [plotRef, viewportRef]);

  return { viewport, measureViewport };
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
