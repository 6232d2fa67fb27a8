import { isFormerMember, type Person } from '@/types/people';

/** Names people by id as they are called on court: by their first name, unless two of them share it. */
export function shortNamesOf<Named extends Person>(
  people: readonly Named[],
  nameOf: (person: Named) => string,
) {
  const firstName = ({ displayName }: Person) => displayName.split(' ')[0] ?? '';
  const needsWholeName = (person: Named) =>
    isFormerMember(person) ||
    firstName(person) === '' ||
    people.some((other) => other.id !== person.id && firstName(other) === firstName(person));
  const names = new Map(
    people.map((person) => [
      person.id,
      nameOf(needsWholeName(person) ? person : { ...person, displayName: firstName(person) }),
    ]),
  );
  return (id: string) => names.get(id) ?? '';
}
