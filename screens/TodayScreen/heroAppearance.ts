import type { DueItem } from '../../domain/history/today';

const QUIET_APPEARANCE = {
  fill: 'card',
  accent: 'textSecondary',
  headline: 'title',
  button: 'tinted',
} as const;

const APPEARANCES = {
  overdue: { fill: 'dangerTint', accent: 'danger', headline: 'display', button: 'danger' },
  dueNow: { fill: 'primaryTint', accent: 'primary', headline: 'display', button: 'primary' },
  dueToday: { fill: 'card', accent: 'primary', headline: 'display', button: 'primary' },
  unconfirmed: QUIET_APPEARANCE,
  dueLater: QUIET_APPEARANCE,
} as const;

export const getHeroAppearance = ({ recentLog, urgency }: DueItem) =>
  recentLog ? QUIET_APPEARANCE : APPEARANCES[urgency];
