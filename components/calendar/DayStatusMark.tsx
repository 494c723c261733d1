import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/themeContext';
import type { SlotStatus } from '../../types/slot';

const VIEW_BOX_SIZE = 14;

const MARKS: Record<SlotStatus, { path: string; color: ColorToken; strokeWidth: number }> = {
  logged: { path: 'M3 7.2l2.7 2.7L11 4.4', color: 'primary', strokeWidth: 2 },
  upcoming: { path: 'M4 7a3 3 0 1 0 6 0a3 3 0 1 0 -6 0', color: 'primary', strokeWidth: 1.3 },
  due: { path: 'M5.5 7a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0', color: 'primary', strokeWidth: 4 },
  moved: { path: 'M3 7h8M8 4l3 3l-3 3', color: 'textSecondary', strokeWidth: 1.6 },
  overdue: { path: 'M7 2.5v5M7 11v.2', color: 'danger', strokeWidth: 2 },
  missed: { path: 'M4 4l6 6M10 4l-6 6', color: 'danger', strokeWidth: 2 },
  skipped: { path: 'M3.5 7h7', color: 'textSecondary', strokeWidth: 1.8 },
};

type DayStatusMarkProps = {
  status: SlotStatus | null;
  size?: number;
  /** Replaces the colour of `status`. */
  color?: ColorToken;
};

/** Decorative: name the status with `ui.dayStatus.*`. A null `status` keeps the space empty. */
export const DayStatusMark = memo(function DayStatusMark({
  status,
  size = VIEW_BOX_SIZE,
  color,
}: DayStatusMarkProps) {
  const { colors } = useTheme();
  const mark = status && MARKS[status];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {mark && (
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Path
            d={mark.path}
            fill="none"
            stroke={colors[color ?? mark.color]}
            strokeWidth={mark.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});
