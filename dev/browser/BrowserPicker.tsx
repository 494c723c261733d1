import { useState } from 'react';

import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { FONT_FAMILIES } from '../../theme/typography';

/** Keeps half-typed input to itself and reports only a complete value within the range. */
export function BrowserPicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, colorScheme, accentColor, onChange } = props;
  const [draft, setDraft] = useState<string | null>(null);

  return (
    <input
      type={mode}
      required
      data-testid="date-time-picker"
      aria-label={props.accessibilityLabel}
      lang={props.languageTag}
      value={draft ?? value}
      min={mode === 'date' ? minimumDate : undefined}
      max={mode === 'date' ? (maximumDate ?? '9999-12-31') : undefined}
      onChange={({ target }) => {
        setDraft(target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setDraft(null)}
      style={{
        alignSelf: 'center',
        margin: '16px 0',
        padding: '16px 20px',
        border: `2px solid ${accentColor}`,
        borderRadius: 16,
        outlineColor: accentColor,
        background: 'transparent',
        colorScheme,
        fontFamily: FONT_FAMILIES.semibold,
        fontSize: 28,
        fontVariantNumeric: 'tabular-nums',
      }}
    />
  );
}
