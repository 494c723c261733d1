import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  type ChartPeriod,
  getChartRange,
  getDefaultChartPeriod,
} from '../../domain/charts/chartPeriod';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/metrics';
import { COLUMN_MAX_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import type { RecordTime } from '../../types/recordTime';

/** The padding of a panel and of a card, on both sides. */
const CARD_CONTENT_INSET = 4 * SPACING.lg;

/** The period and size of a chart of `records`, which are ordered by `takenAt`. */
export function useChartOptions(records: readonly RecordTime[], plotHeight: number) {
  const formatter = useFormatter();
  const today = useToday();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - CARD_CONTENT_INSET);
  const [chosenPeriod, setPeriod] = useState<ChartPeriod | null>(null);
  const { timeZone } = formatter;
  const period = chosenPeriod ?? getDefaultChartPeriod(records, { today, timeZone });
  const fontSize = TYPOGRAPHY.badge.fontSize * Math.min(window.fontScale, COLUMN_MAX_FONT_SCALE);

  const options = useMemo(
    () => ({
      range: getChartRange(period, records, { today, timeZone }),
      size: { width, plotHeight, fontSize },
      formatter,
    }),
    [period, records, today, timeZone, width, plotHeight, fontSize, formatter],
  );

  // A covered screen can be laid out with no width.
  const changeWidth = (nextWidth: number) => setWidth(nextWidth || width);
  return { options, period, setPeriod, changeWidth };
}
