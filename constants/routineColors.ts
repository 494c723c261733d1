/** In the order in which routines get them. Each is a colour token that has a tint. */
export const ROUTINE_COLORS = ['green', 'violet', 'teal', 'pink', 'blue', 'slate'] as const;

export type RoutineColor = (typeof ROUTINE_COLORS)[number];
