export type SelectionOption<Value> = { value: Value; label: string; emoji?: string };

/** The props of a control that selects one of several values. */
export type SelectionProps<Value> = {
  /** The accessible name of the control. */
  label: string;
  options: SelectionOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
