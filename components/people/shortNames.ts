import { isFormerMember } from '@/types/constants';
import type { Person } from '@/types/people';

const firstName = (name: string) => name.split(' ')[0] ?? '';
const withInitial = (name: string) => name.replace(/^(\S+) (?:.* )?(\p{L})\S*$/u, '$1 $2.');

/** Names people by id as they are called on court: by their first name, and as much more as tells them apart. */
export function shortNamesOf<Named extends Person>(
  people: readonly Named[],
  nameOf: (person: Named) => string,
) {
  function shortNameOf(person: Named) {
    const { id, displayName } = person;
    const shorten = [firstName, withInitial].find((form) =>
      people.every((other) => other.id === id || form(other.displayName) !== form(displayName)),
    );
    return nameOf(
      shorten && !isFormerMember(person) ? { ...person, displayName: shorten(displayName) } : person,
    );
  }
  const names = new Map(people.map((person) => [person.id, shortNameOf(person)]));
  return (id: string) => names.get(id) ?? '';
}

/** A single word is cut short rather than broken in the middle. */
export const linesFor = (name: string) => (name.includes(' ') ? 2 : 1);
