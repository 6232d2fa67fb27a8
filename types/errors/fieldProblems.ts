import * as z from 'zod';

import { isErrorCode, type Problem } from '.';
import { problemSchema } from './schemas';

/** Problems by field, where a nested field is a dotted path such as `sets.0.a`. */
export type FieldProblems = Partial<Record<string, Problem>>;

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (isErrorCode(issue.message)) {
    return { code: issue.message, params: issue.code === 'custom' ? issue.params : undefined };
  }
  switch (issue.code) {
    case 'too_small': {
      const code =
        issue.origin === 'string' ? 'too_short' : issue.origin === 'array' ? 'too_few' : 'too_small';
      return { code, params: { min: Number(issue.minimum) } };
    }
    case 'too_big': {
      const code = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_big';
      return { code, params: { max: Number(issue.maximum) } };
    }
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return { code: 'required' };
      return { code: issue.expected === 'int' || issue.expected === 'number' ? 'not_whole' : 'bad_value' };
    default:
      return { code: 'bad_value' };
  }
}

export type Checked<Value> = { ok: true; value: Value } | { ok: false; problems: FieldProblems };

/** Validates the same way for a form and for a request, keeping each field's first problem. */
export function check<Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };
  const problems: FieldProblems = {};
  for (const issue of result.error.issues) problems[issue.path.join('.')] ??= problemOf(issue);
  return { ok: false, problems };
}

const fieldsSchema = z.record(z.string(), problemSchema);

/** The problems that a refusal from the server pins on form fields. */
export function fieldProblemsOf(problem: Problem): FieldProblems {
  const field = problem.params?.field;
  if (typeof field === 'string') return { [field]: problem };
  return fieldsSchema.safeParse(problem.params?.fields).data ?? {};
}
