import { useEffect, useRef, useState } from 'react';
import type * as z from 'zod';

import { ApiError } from '@/lib/client/ApiError';
import { refreshEverything } from '@/lib/client/queryClient';
import type { Problem } from '@/types/errors';

import { useFormChecks } from './useForm';

const CLASH: Problem = { code: 'changed_meanwhile' };

const isSame = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

const namesIn = <Values extends object>(values: Values) =>
  Object.keys(values).filter((name): name is keyof Values & string => name in values);

/** The fields of `values` that are not as in `other`. */
function differences<Values extends object>(values: Values, other: Partial<Values>) {
  const different: Partial<Values> = {};
  for (const name of namesIn(values)) if (!isSame(values[name], other[name])) different[name] = values[name];
  return different;
}

/**
 * A form for something that others may change too. `stored` is what the server holds, passed anew at each render.
 * Untouched fields follow it, and a field that both have changed is shown as a clash before it is overwritten.
 */
export function useEditForm<Output extends object, Values extends object>(
  schema: z.ZodType<Output>,
  stored: Values,
) {
  type Name = keyof Values & string;
  /** For each touched field: the member's value, and the stored one that they had seen. */
  const [edits, setEdits] = useState<{ mine: Partial<Values>; seen: Partial<Values> }>({
    mine: {},
    seen: {},
  });
  const values = { ...stored, ...edits.mine };
  const edited = namesIn(stored).filter((name) => !isSame(values[name], stored[name]));
  const clashesWith = (latest: Values) =>
    namesIn(latest).filter(
      (name) =>
        name in edits.mine && !isSame(latest[name], edits.seen[name]) && !isSame(latest[name], values[name]),
    );
  const clashes = clashesWith(stored);

  const latest = useRef(stored);
  useEffect(() => void (latest.current = stored));

  function setValue<Field extends Name>(name: Field, value: Values[Field]) {
    setEdits(({ mine, seen }) => {
      const next = { mine: { ...mine, [name]: value }, seen: { [name]: stored[name], ...seen } };
      // Back at the stored value, the field follows the server again.
      if (isSame(value, stored[name])) for (const part of [next.mine, next.seen]) delete part[name];
      return next;
    });
  }
  const form = useFormChecks(schema, values, setValue, () => setEdits({ mine: {}, seen: {} }));

  /** As for any form, but `save` is given the changed fields first. */
  const submit = (save: (changes: Partial<Output>, whole: Output) => unknown) =>
    form.submit(async (whole) => {
      // The screen may have missed a change, and renders what this finds a moment later.
      await refreshEverything();
      await new Promise((resolve) => setTimeout(resolve, 50));
      const [unseen] = clashesWith(latest.current).filter(
        (name) => !isSame(latest.current[name], stored[name]),
      );
      if (unseen) throw new ApiError({ code: 'changed_meanwhile', params: { field: unseen } });
      const before = schema.safeParse(stored).data;
      return save(differences(whole, before ?? storedPartOf(whole)), whole);
    });

  /** For stored values that the schema would no longer take: whatever the member has not edited. */
  const storedPartOf = (whole: Output) => {
    const part: Partial<Output> = { ...whole };
    for (const name of namesIn(whole))
      if (!(name in stored) || new Set<string>(edited).has(name)) delete part[name];
    return part;
  };

  return {
    ...form,
    submit,
    field: <Field extends Name>(name: Field) => {
      const field = form.field(name);
      return { ...field, problem: field.problem ?? (clashes.includes(name) ? CLASH : undefined) };
    },
    /** The fields that someone else has changed too, with their values. */
    clashes: clashes.map((name) => ({
      name,
      theirs: stored[name],
      takeTheirs: () => form.set(name, stored[name]),
    })),
    isDirty: !form.isSubmitting && edited.length > 0,
  };
}
