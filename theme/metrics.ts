export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = {
  panel: 24,
  heroCard: 20,
  card: 16,
  button: 16,
  field: 14,
  tile: 12,
  badge: 8,
  cell: 6,
  pill: 999,
} as const;

export const SIZES = {
  /** The minimum height of a button or a row. */
  control: 52,
  touchTarget: 44,
  iconTile: 48,
  smallIconTile: 40,
  icon: 20,
  smallIcon: 16,
  selectedBorder: 2,
  /** The distance after which a touch counts as a swipe or a scroll. */
  swipeSlop: 16,
  /** The space that a list leaves below its last item for a floating button. */
  floatingButtonClearance: 84,
} as const;

export const CHART_SIZES = {
  amountPlotHeight: 96,
  measurementPlotHeight: 128,
  sparklineHeight: 28,
  lineWidth: 2,
  dashLength: 3,
  bandRadius: 6,
} as const;

export const MOTION_MS = { short: 150, medium: 200, long: 250 } as const;
