import moment from 'moment-timezone';

import { foldForSearch, searchWords } from '@/lib/rules/search';
import { languageSchema } from '@/types/people';

const RESULTS_MAX = 30;

interface Place {
  timeZone: string;
  place: string;
  /** Its own name, then all that it may be searched by, both folded. */
  name: string;
  keywords: string;
}

/** Cities from the largest down, then the zones themselves. */
async function loadPlaces(): Promise<Place[]> {
  const { cityMapping } = await import('city-timezones');
  const countryNames = languageSchema.options.map(
    (language) => new Intl.DisplayNames(language, { type: 'region' }),
  );
  const namesOf = (code: string) =>
    /^[A-Z]{2}$/.test(code) ? countryNames.map((names) => names.of(code)) : [];
  const countries = new Map(
    [...new Set(cityMapping.map(({ iso2 }) => iso2))].map((code) => [code, namesOf(code)]),
  );
  const cities = cityMapping
    .filter(({ timezone }) => timezone)
    .sort((one, other) => other.pop - one.pop)
    .map(({ city, province, country, iso2, timezone }) => ({
      timeZone: timezone,
      place: `${city}, ${country}`,
      name: foldForSearch(city),
      keywords: foldForSearch([city, province, country, ...(countries.get(iso2) ?? [])].join(' ')),
    }));
  const ids = new Set(['UTC', ...moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code))]);
  const zones = [...ids].sort().map((timeZone) => {
    const words = timeZone.replaceAll('_', ' ').split('/');
    const place = words.at(-1) ?? timeZone;
    return { timeZone, place, name: foldForSearch(place), keywords: foldForSearch(words.join(' ')) };
  });
  return [...cities, ...zones];
}

// The cities take 2 MB, and most runs of the server never need them.
let places: Promise<Place[]> | undefined;

/** The zones that match, each with its best place: one of exactly that name, or else the largest. */
export async function searchTimeZones(typed: string) {
  const words = searchWords(typed);
  const found = (await (places ??= loadPlaces())).filter(({ keywords }) =>
    words.every((word) => keywords.includes(word)),
  );
  const exact = found.filter(({ name }) => name === words.join(' '));
  const byZone = new Map<string, Place>();
  for (const place of [...exact, ...found])
    if (!byZone.has(place.timeZone)) byZone.set(place.timeZone, place);
  return { items: [...byZone.values()].slice(0, RESULTS_MAX) };
}
