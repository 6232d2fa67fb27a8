import { type Actor, clientOf, clubMakers } from '../../support/client';

/** A Monday, 08:00 in Berlin. Every test starts with the server's clock standing here. */
export const NOW = '2027-03-01T07:00:00.000Z';

async function order(command: string, ...values: unknown[]) {
  const response = await fetch(process.env.BACKEND_CONTROL_URL, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ command, origin: server.origin, values }),
  });
  const { result, message } = await response.json();
  if (!response.ok) throw new Error(`${command}: ${message}`);
  return result;
}

async function signUp(displayName: string, address?: string): Promise<Actor> {
  const { id, email, token } = await order('signUp', displayName, address);
  return { id, displayName, email, ...clientOf(server.origin, token) };
}

/** This test file's server. It works like the one in API tests, except that every call is awaited. */
export const server = {
  origin: '',
  start: async () => void (server.origin = await order('start')),
  close: () => order('close'),
  clock: {
    set: (instant: string) => order('setClock', instant),
    advance: (span: { days?: number; hours?: number; minutes?: number }) => order('advanceClock', span),
  },
  sweep: () => order('sweep'),
  mails: () => order('mails'),
  devices: () => order('devices'),
  signUp,
  ...clubMakers(signUp),
};
