import { createContext, use } from 'react';

import type { RoutineColor } from '../constants/routineColors';
import type { ColorToken } from './colors';

export type Tone = 'neutral' | 'primary' | 'warning' | 'danger' | RoutineColor;

/** The fill that stands out from the enclosing surface: `card` on a panel, otherwise `panel`. */
export const NeutralFillContext = createContext<'card' | 'panel'>('panel');

export const useNeutralFill = (): ColorToken => use(NeutralFillContext);

export function useToneColors(tone: Tone): { foreground: ColorToken; fill: ColorToken } {
  const neutralFill = useNeutralFill();
  return tone === 'neutral'
    ? { foreground: 'text', fill: neutralFill }
    : { foreground: tone, fill: `${tone}Tint` };
}
