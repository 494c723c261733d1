import type { ColorToken } from '../../theme/colors';

export type Option<Value> = {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Shown by chips only. */
  dotColor?: ColorToken;
};

/** The props of a control that selects one of `options`. */
export type SingleChoiceProps<Value> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  /** Nothing is selected when no option has this value. */
  value: NoInfer<Value> | null;
  onChange(value: NoInfer<Value>): void;
};
