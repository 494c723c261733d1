import { useState } from 'react';

import { useServices } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { useTheme } from '../../theme/themeContext';
import { Sheet } from '../overlays/Sheet';

type DateTimePickerPromptProps = Pick<
  DateTimePickerProps,
  'mode' | 'minimumDate' | 'maximumDate'
> & {
  title: string;
  initialValue: DateTimePickerProps['value'];
  onConfirm(value: DateTimePickerProps['value']): void;
  onCancel(): void;
};

/** Opens when it mounts. Unmount it in `onConfirm` and in `onCancel`. */
export function DateTimePickerPrompt({
  title,
  initialValue,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerPromptProps) {
  const { presentation, Picker } = useServices().dateTimePicker;
  const { languageTag, uses24HourClock } = useFormatter();
  const { colors, colorScheme } = useTheme();
  const [draftValue, setDraftValue] = useState(initialValue);
  const isInline = presentation === 'inline';

  const picker = (
    <Picker
      {...pickerProps}
      value={draftValue}
      accessibilityLabel={title}
      languageTag={languageTag}
      uses24HourClock={uses24HourClock}
      colorScheme={colorScheme}
      accentColor={colors.primary}
      onChange={isInline ? setDraftValue : onConfirm}
      onDismiss={onCancel}
    />
  );
  if (!isInline) return picker;

  return (
    <Sheet
      isOpen
      title={title}
      isContentDraggable={false}
      onClose={onCancel}
      onDone={() => onConfirm(draftValue)}
    >
      {picker}
    </Sheet>
  );
}
