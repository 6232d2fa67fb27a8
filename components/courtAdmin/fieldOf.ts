import type { Problem } from '@/types/errors';

/** What a form's `field` gives. */
export interface FieldOf<Value> {
  value: Value;
  onChange: (value: Value) => void;
  problem?: Problem;
}
