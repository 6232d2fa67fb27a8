import { useRef, useState } from 'react';
import type * as z from 'zod';

import { ApiError, problemOf } from '@/lib/client/ApiError';
import { reportError } from '@/lib/device/crashReporter';
import type { Problem } from '@/types/errors';
import { check, type FieldProblems, fieldProblemsOf } from '@/types/errors/fieldProblems';

import { useClearWhenOnline } from './useOnline';

/** The field that a dotted path such as `sets.0.a` belongs to. */
const fieldOf = (path: string) => path.split('.')[0] ?? path;

/** The checking and saving of a form, wherever its values are kept. */
export function useFormChecks<Schema extends z.ZodType, Values extends object>(
  schema: Schema,
  values: Values,
  setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void,
  markSaved: () => void,
) {
  const [problems, setProblems] = useState<FieldProblems>({});
  const [isSubmitting, setSubmitting] = useState(false);
  const isBusy = useRef(false);
  useClearWhenOnline(problems[''], () => setProblems({}));

  function set<Name extends keyof Values & string>(name: Name, value: Values[Name]) {
    setValue(name, value);
    setProblems((current) =>
      Object.fromEntries(
        Object.entries(current).filter(([path]) => fieldOf(path) !== name && fieldOf(path) in values),
      ),
    );
  }

  const firstProblem = (matches: (field: string) => boolean): Problem | undefined =>
    Object.entries(problems).find(([path]) => matches(fieldOf(path)))?.[1];

  /**
   * Checks the values and saves them. Resolves to whether that worked; a refusal lands in `problems`.
   * A `save` that ends in `'waiting'` has a question to ask first, and leaves the form dirty.
   */
  async function submit(save: (value: z.output<Schema>) => unknown) {
    if (isBusy.current) return false;
    const checked = check(schema, values);
    setProblems(checked.ok ? {} : checked.problems);
    if (!checked.ok) return false;
    isBusy.current = true;
    setSubmitting(true);
    try {
      if ((await save(checked.value)) !== 'waiting') markSaved();
      return true;
    } catch (error) {
      if (error instanceof Error && !(error instanceof ApiError)) reportError(error);
      const problem = problemOf(error);
      const pinned = fieldProblemsOf(problem);
      setProblems(Object.keys(pinned).length > 0 ? pinned : { '': problem });
      return false;
    } finally {
      isBusy.current = false;
      setSubmitting(false);
    }
  }

  return {
    values,
    set,
    /** Props for a field of the kit. */
    field: <Name extends keyof Values & string>(name: Name) => ({
      value: values[name],
      onChange: (value: Values[Name]) => set(name, value),
      problem: firstProblem((field) => field === name),
    }),
    problems,
    /** What went wrong that belongs under no field. */
    problem: firstProblem((field) => !(field in values)),
    submit,
    isSubmitting,
    markSaved,
  };
}

/** A form in plain state, checked by the same schema as the request that it ends in. */
export function useForm<Schema extends z.ZodType, Values extends object>(schema: Schema, initial: Values) {
  const [saved, setSaved] = useState(initial);
  const [values, setValues] = useState(initial);
  const form = useFormChecks(
    schema,
    values,
    (name, value) => setValues((current) => ({ ...current, [name]: value })),
    () => setSaved(values),
  );
  return {
    ...form,
    /** Whether leaving would lose something. Not while saving, which may itself end in leaving. */
    isDirty: !form.isSubmitting && JSON.stringify(values) !== JSON.stringify(saved),
  };
}
