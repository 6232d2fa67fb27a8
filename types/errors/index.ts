import { accountErrors } from './account';
import { bookingErrors } from './booking';
import { commonErrors } from './common';
import { courtErrors } from './courts';
import { deliveryErrors } from './delivery';
import { eventErrors } from './events';
import { matchErrors } from './matches';
import { mediaErrors } from './media';
import { socialErrors } from './social';
import { syncErrors } from './sync';

/** The English sentence of every error code, for the API's `message` and the app's English texts. */
export const errorSentences = {
  ...commonErrors,
  ...accountErrors,
  ...bookingErrors,
  ...courtErrors,
  ...deliveryErrors,
  ...matchErrors,
  ...socialErrors,
  ...eventErrors,
  ...mediaErrors,
  ...syncErrors,
};
export type ErrorCode = keyof typeof errorSentences;

export const isErrorCode = (value: unknown): value is ErrorCode =>
  typeof value === 'string' && Object.hasOwn(errorSentences, value);

export type ErrorParams = Record<string, unknown>;

/** Why something is refused. `params.field` names the form field at fault, when there is one. */
export interface Problem {
  code: ErrorCode;
  params?: ErrorParams;
}

export const inEnglish = ({ code, params }: Problem) =>
  errorSentences[code].replace(/%\{(\w+)\}/g, (_, name: string) => String(params?.[name]));
