import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme/theme';

/** A check above a signature line. The icons in assets/ have the same path. */
export function AppMark({ size = 64 }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={colors.primary} />
      <Path
        d="M30 47l13 13 27-31M28 75h44"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
