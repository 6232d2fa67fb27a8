import type { RawBuilder } from 'kysely';

import type { Tables } from './database/tables';

type Column = { [Table in keyof Tables]: `${Table}.${keyof Tables[Table] & string}` }[keyof Tables];

export interface Fate<Section extends string = string> {
  /** `erase` deletes the row, `keep` leaves the bare id in it, and `handOver` passes it on when they depart. */
  fate: 'erase' | 'keep' | 'handOver';
  /** Columns of a kept row that are set to null. */
  clears?: string[];
  /** Where the export shows these rows, or why it must not. */
  export: Section | { withheld: string };
}

export interface PersonalData<Section extends string = string> {
  /** The feature's share of a member's export. It never holds what others keep private, such as a silent decline. */
  sections(me: string): Record<Section, RawBuilder<unknown>>;
  /** What account deletion does with each column that refers to a user. A test holds it to the catalogue. */
  fates: Partial<Record<Column, Fate<NoInfer<Section>>>>;
}

/** Declares what a feature stores about a person. */
export const personalData = <Section extends string>(declared: PersonalData<Section>): PersonalData =>
  declared;
