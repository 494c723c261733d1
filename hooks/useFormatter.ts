import type { Formatter } from '../utils/format/formatter';
import { useAppState, useAppStore } from './useAppStore';

export const useFormatter = (): Formatter => useAppState(useAppStore().selectFormatter);
