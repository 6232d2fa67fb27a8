import { createSecretKey } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_SETS } from '@/lib/rules/matchResult';
import { alertInLink, linkTo } from '@/lib/rules/notices';
import { typeScore } from '@/lib/rules/scoreTyping';
import { foldForSearch, searchFor } from '@/lib/rules/search';
import { readConfig } from '@/server/config';
import { storedAddress } from '@/server/lib/features/accounts/addresses';
import { seal, unseal } from '@/server/lib/platform/access/seals';
import { types } from '@/server/lib/platform/database/columnParsers';
import { OperatorError } from '@/server/lib/platform/operatorError';
import { Refusal } from '@/server/lib/platform/refusal';
import { instantInput, searchText } from '@/types/fields';
import { displayNameInput, emailInput } from '@/types/people';

const holds = (property, numRuns = 400) => fc.assert(property, { seed: 24, numRuns });

/** Any code points, mixed with the pieces that a parser looks for. */
const textOf = (...pieces: string[]) =>
  fc.string({
    unit: fc.oneof(fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }), {
      arbitrary: fc.constantFrom(...pieces),
      weight: 5,
    }),
  });

const name = textOf(...'aeßİıΣ’-. \t\u0301\u200b\u200d\u202e\u3164李', 'Ana', 'O’Neil');

test('a name that was taken is taken again unchanged, and is found by typing it', () =>
  holds(
    fc.property(name, (typed) => {
      const stored = displayNameInput.safeParse(typed).data;
      if (stored === undefined) return;
      expect(displayNameInput.parse(stored)).toBe(stored);
      if (foldForSearch(stored)) expect(searchFor(searchText.parse(typed))(stored)).toBe(true);
    }),
  ));

test('an address that was taken has one stored spelling, in which it signs in again', () => {
  const part = textOf(...'aZ9-üÜİß\u0301\u200b', 'xn--');
  holds(
    fc.property(textOf(...'aZ.+ \u200b'), part, part, (local, domain, ending) => {
      const taken = emailInput.safeParse(`${local}a@${domain}a.${ending}a`).data;
      if (!taken) return;
      const stored = storedAddress(taken);
      expect(storedAddress(emailInput.parse(stored))).toBe(stored);
    }),
    1500,
  );
});

test('an instant is refused, or comes out as the same instant in UTC', () => {
  const twoDigits = (max) => fc.integer({ min: 0, max }).map((value) => String(value).padStart(2, '0'));
  const parts = fc.tuple(...[22, 99, 13, 32, 24, 60, 24].map(twoDigits));
  holds(
    fc.property(parts, fc.constantFrom('+', '-'), ([century, year, month, day, hour, minute, zone], sign) => {
      const typed = `${century}${year}-${month}-${day}T${hour}:${minute}:00${sign}${zone}:00`;
      const read = instantInput.safeParse(typed).data;
      if (read) expect([Date.parse(read), read.length]).toEqual([Date.parse(typed), 24]);
    }),
  );
});

test("the database's instants are read as Date reads them", () => {
  const read = types.getTypeParser(1184);
  const date = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });
  holds(
    fc.property(date, fc.boolean(), (instant, isWhole) => {
      if (isWhole) instant.setUTCMilliseconds(0);
      const iso = instant.toISOString();
      expect(read(iso.replace('T', ' ').replace(/\.?0*Z/, '+00'))).toBe(iso);
    }),
  );
});

test('whatever is typed in a score box, each box holds up to two digits, in up to nine sets', () => {
  const keys = fc.array(fc.tuple(fc.nat(), textOf(...'0123456789 -:,٢２', '21', '15')), { maxLength: 8 });
  holds(
    fc.property(keys, (entries) => {
      let sets = [{ a: '', b: '' }];
      for (const [box, typed] of entries) {
        const next = typeScore(sets, box % (sets.length * 2), typed);
        ({ sets } = next);
        expect(next.nextBox ?? 0).toBeLessThan(sets.length * 2);
      }
      expect(sets.length).toBeLessThanOrEqual(MAX_SETS);
      for (const { a, b } of sets) expect(`${a}-${b}`).toMatch(/^\d{0,2}-\d{0,2}$/);
    }),
  );
});

test("an alert's link leads back to its screen", () =>
  holds(
    fc.property(textOf(...'/?&=+%# '), fc.uuid(), fc.uuid(), (screen, clubId, id) => {
      const { searchParams } = new URL(linkTo({ screen, clubId, id }), 'https://club.example');
      expect(alertInLink(Object.fromEntries(searchParams))).toEqual({ screen, clubId, id });
    }),
  ));

test("a mail's token opens only unchanged, and only for its purpose", () => {
  const settings = { signingKey: createSecretKey('a key for this test', 'utf8') };
  holds(
    fc.property(fc.uuid(), fc.nat(), textOf('a', '-'), (subject, place, inserted) => {
      const token = seal(settings, 'unsubscribe', subject);
      const at = place % token.length;
      const changed = token.slice(0, at) + inserted + token.slice(at + 1);
      expect(unseal(settings, 'unsubscribe', token)).toBe(subject);
      expect(() => unseal(settings, 'roster welcome', token)).toThrow(Refusal);
      if (changed !== token) expect(() => unseal(settings, 'unsubscribe', changed)).toThrow(Refusal);
    }),
  );
});

test('any setting is understood, or refused by name', () => {
  const setting = fc.constantFrom(
    ...['PORT', 'HOST', 'DATABASE_URL', 'SMTP_URL', 'PUBLIC_URL', 'TRUST_PROXY', 'WEB_PUSH_ALLOW'],
  );
  const start = fc.constantFrom('', 'https://', 'smtp://', 'postgres://');
  holds(
    fc.property(setting, start, textOf(...'a1.:/,@%[] ', '::1', '10.0.0.1'), (variable, scheme, rest) => {
      try {
        readConfig({ [variable]: scheme + rest });
      } catch (error) {
        expect(error).toBeInstanceOf(OperatorError);
        expect(error.message).toContain(variable);
      }
    }),
  );
});
