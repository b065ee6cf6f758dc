import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

interface PlainPathProps {
  testID: string;
  /** Set by Victory, as is `style`. */
  d?: string;
  style?: PathProps;
}

/** Draws Victory's path data. Victory's own primitive also passes DOM event and ARIA props. */
export function PlainPath({ testID, d, style }: PlainPathProps): ReactNode {
  return (
    <Path
      testID={testID}
      d={d}
      fill={style?.fill}
      stroke={style?.stroke}
      strokeWidth={style?.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
