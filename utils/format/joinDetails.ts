/** "Daily · 21:00", without the details that are absent. */
export const joinDetails = (details: (string | null | undefined | false)[]): string =>
  details.filter(Boolean).join(' · ');
