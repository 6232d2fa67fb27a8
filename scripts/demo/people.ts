import { foldForSearch } from '@/lib/rules/search';
import { accountEndpoints } from '@/types/endpoints/account';
import { clubEndpoints } from '@/types/endpoints/clubs';
import { memberEndpoints } from '@/types/endpoints/members';
import type { Level } from '@/types/people';

import type { Demo, DemoPerson } from './demo';

export const DEMO_PASSWORD = 'sandy-ankles';

const OTHER_MEMBERS: Record<Level, string[]> = {
  advanced: ['Lucía Ferrer', 'Matteo Conti', 'Ingrid Sæther', 'João Ribeiro', 'Chiara Galli', 'Noah Becker'],
  intermediate: [
    'Amara Okafor',
    'Pau Serra',
    'Zoë Vermeer',
    'Kenji Mori',
    'Elena Popescu',
    'Tomás Vidal',
    'Giulia Riva',
  ],
  beginner: ['Hannah Köhler', 'Omar Haddad', 'Núria Costa', 'Łukasz Wójcik', 'Maya Lindqvist'],
};
const WOMEN = /^(Marta|Lucía|Ingrid|Chiara|Amara|Zoë|Elena|Giulia|Hannah|Núria|Maya|Irene) /;
const APPLICANTS = {
  'Davide Moretti': { note: 'I came to the open day with Pau.', shareEmail: true },
  'Irene Soler': {},
};

/** Founds the club, in this machine's time zone, with its members and two requests to join. */
export async function seedPeople(call: Demo['call']) {
  async function signUp(
    displayName: string,
    level: Level,
    mailbox = foldForSearch(displayName).replace(' ', '.'),
  ) {
    const email = `${mailbox}@example.com`;
    const details = { email, displayName, level, password: DEMO_PASSWORD };
    const { token, user } = await call(null, accountEndpoints.signUp, details);
    await call({ token }, accountEndpoints.updateMe, { division: WOMEN.test(displayName) ? 'women' : 'men' });
    return { id: user.id, displayName, email, token } satisfies DemoPerson;
  }

  const [admin, member, ...others] = await Promise.all([
    signUp('Marta Puig', 'advanced', 'admin'),
    signUp('Alex Romero', 'intermediate', 'alex'),
    ...(['advanced', 'intermediate', 'beginner'] as const).flatMap((level) =>
      OTHER_MEMBERS[level].map((name) => signUp(name, level)),
    ),
  ]);
  const club = await call(admin, clubEndpoints.create, {
    name: 'Costa Dorada Beach Club',
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    description:
      'Floodlit sand courts by the sea, open all year. Every level is welcome, and there is a game most evenings.',
    address: 'Passeig de les Dunes 21, Tarragona',
    rules: 'Rake the court when you finish.\nCancel early if you cannot come.\nNo glass on the sand.',
  });

  async function admit(person: DemoPerson) {
    await call(person, clubEndpoints.join, { clubId: club.id });
    await call(admin, memberEndpoints.update, { userId: person.id, status: 'active' });
    return person;
  }
  for (const person of [member, ...others]) await admit(person);
  const leaver = await admit(await signUp('Sam Keller', 'intermediate'));

  const seedApplicants = async () => {
    for (const [name, details] of Object.entries(APPLICANTS))
      await call(await signUp(name, 'beginner'), clubEndpoints.join, { clubId: club.id, ...details });
  };
  return { club, admin, member, others, leaver, seedApplicants };
}
