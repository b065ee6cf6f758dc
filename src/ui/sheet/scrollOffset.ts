export interface VerticalSpan {
  top: number;
  height: number;
}

/** The space to keep for a field's label above it, and for its error or chips below it, in dp. */
const MARGIN = 72;

/** Returns the scroll offset nearest to `viewport.top` at which all of `target` is visible. */
export function calculateScrollOffset(viewport: VerticalSpan, target: VerticalSpan): number {
  const margin = Math.max(0, Math.min(MARGIN, (viewport.height - target.height) / 2));
  const minOffset = target.top + target.height + margin - viewport.height;
  const maxOffset = target.top - margin;

  return Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.top)));
}
