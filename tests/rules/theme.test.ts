import { describe, expect, test } from 'vitest';

import { accentPairs, accentNames, avatarPastels, palettes, schemes, tint } from '@/lib/theme/colors';

const AA_TEXT = 4.5;
const AA_CONTROL = 3;

const channels = (hex: string) => hex.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);

/** A translucent colour as it shows over an opaque one. */
function over(top: string, below: string) {
  const [red, green, blue, alpha] = channels(top);
  return channels(below).map((channel, index) => [red, green, blue][index] * alpha + channel * (1 - alpha));
}

function luminance(color: string | number[]) {
  const [red, green, blue] = (typeof color === 'string' ? channels(color) : color).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [light, dark] = [luminance(first), luminance(second)].sort((a, b) => b - a);
  return (light + 0.05) / (dark + 0.05);
}

test('the measure agrees with the published values of WCAG', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

const themes = schemes.flatMap((scheme) => accentNames.map((name) => [scheme, name] as const));

describe.each(themes)('in the %s theme with the %s accents', (scheme, name) => {
  const colors = palettes[scheme];
  const { accent, accentText, partner, partnerText } = accentPairs[scheme][name];

  test('every text colour is readable on every surface', () => {
    const { text, secondary, muted, successText, dangerText } = colors;
    for (const ink of [text, secondary, muted, successText, dangerText, accentText, partnerText]) {
      for (const surface of [colors.page, colors.card, colors.raised]) {
        expect(contrast(ink, surface), `${ink} on ${surface}`).toBeGreaterThanOrEqual(AA_TEXT);
      }
    }
  });

  test('badges and notices are readable on their tint', () => {
    const tinted = [
      [accentText, accent],
      [partnerText, partner],
      [colors.successText, colors.success],
      [colors.dangerText, colors.danger],
    ];
    for (const [ink, hue] of tinted) {
      for (const surface of [colors.page, colors.card]) {
        expect(contrast(ink, over(tint(hue), surface)), `${ink} over ${surface}`).toBeGreaterThanOrEqual(
          AA_TEXT,
        );
      }
    }
  });

  test('dark labels are readable on every bright fill', () => {
    for (const fill of [
      accent,
      partner,
      colors.success,
      colors.gold,
      colors.silver,
      colors.bronze,
      ...avatarPastels,
    ]) {
      expect(contrast(colors.onAccent, fill), fill).toBeGreaterThanOrEqual(AA_TEXT);
    }
  });
});

test.each(schemes)(
  'in the %s theme a danger button is readable and an input has a visible edge',
  (scheme) => {
    const colors = palettes[scheme];
    expect(contrast(colors.onDanger, colors.danger)).toBeGreaterThanOrEqual(AA_TEXT);
    expect(contrast(colors.inputEdge, colors.card)).toBeGreaterThanOrEqual(AA_CONTROL);
  },
);
