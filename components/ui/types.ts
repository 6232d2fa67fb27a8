export interface Action {
  label: string;
  onPress: () => void;
}

export interface Option<Value> {
  value: Value;
  label: string;
  /** The label is a name that someone typed. */
  typed?: boolean;
  disabled?: boolean;
}

/** A control that picks one of several options. */
export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
