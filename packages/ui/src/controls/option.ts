export interface Option<Value extends string> {
  value: Value;
  label: string;
  /** Secondary text, shown by the controls that have room for it. */
  description?: string;
}

export interface OptionControlProps<Value extends string> {
  /** The accessible name of the whole control. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
