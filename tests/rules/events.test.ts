import { expect, test } from 'vitest';

import { registrationProblem, suggestedDeadline } from '@/lib/rules/events';

const now = new Date('2027-03-01T07:00:00.000Z');

test.each([
  ['2027-03-08T09:00:00.000Z', '2027-03-07T09:00:00.000Z'],
  ['2027-03-01T18:00:00.000Z', '2027-03-01T17:00:00.000Z'],
])('the early deadline suggested for a start at %s leaves registration open', (start, deadline) => {
  const registrationDeadline = suggestedDeadline(start, now);
  expect(registrationDeadline).toBe(deadline);
  expect(registrationProblem({ status: 'open', start, end: start, registrationDeadline }, now)).toBeNull();
});

test.each([
  ['2027-03-01T08:00:00.000Z', 'event_started'],
  ['2027-03-01T07:00:00.000Z', 'event_over'],
])('an event that began and ends at %s is refused as %s', (end, code) => {
  const start = '2027-03-01T06:00:00.000Z';
  expect(registrationProblem({ status: 'open', start, end, registrationDeadline: start }, now)).toEqual({
    code,
  });
});
