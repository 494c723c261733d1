import { useCallback, useState } from 'react';

import type { LocalDate } from '../../types/fields';

/** The date that the screen shows. A selection expires at midnight, so a new day opens on today. */
export function useSelectedDate(today: LocalDate) {
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const selectDate = useCallback(
    (date: LocalDate) => setSelection({ date, selectedOn: today }),
    [today],
  );
  return { selectedDate: selection.selectedOn === today ? selection.date : today, selectDate };
}
