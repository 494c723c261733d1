type Detail = string | null | undefined | false;

/** "Daily · 21:00", without the details that are absent. */
export const joinDetails = (details: Detail[]): string => details.filter(Boolean).join(' · ');

/** The label for a screen reader, which pauses at each comma. */
export const joinSpokenDetails = (details: Detail[]): string => details.filter(Boolean).join(', ');
