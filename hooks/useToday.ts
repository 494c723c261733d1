import { selectToday } from '../store/selectors';
import type { LocalDate } from '../types/fields';
import { useAppState } from './useAppStore';

export const useToday = (): LocalDate => useAppState(selectToday);
