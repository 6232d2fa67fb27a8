import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const TEXT_FONTS = {
  'Barlow-Regular': '@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf',
  'Barlow-SemiBold': '@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf',
  'Barlow-BoldItalic': '@expo-google-fonts/barlow/700Bold_Italic/Barlow_700Bold_Italic.ttf',
};

/** A browser downloads a part only when a page uses one of its characters. The first serves the app's own texts. */
const TEXT_PARTS = [
  [
    [0x0, 0xff],
    [0x2000, 0x206f],
    [0x20ac, 0x20ac],
    [0x2212, 0x2212],
  ],
  [
    [0x100, 0x36f],
    [0x1e00, 0x1eff],
  ],
];

const charactersIn = (ranges) =>
  ranges
    .flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
    )
    .join('');

const asUnicodeRange = (ranges) =>
  ranges.map((ends) => `U+${ends.map((code) => code.toString(16)).join('-')}`).join();

/** The characters of every icon that the sources name in quotes, and of its outline twin. */
async function iconsNamedIn(sourceFiles) {
  const glyphs = require(`${ICON_SETS}/glyphmaps/Ionicons.json`);
  const sources = await Promise.all(sourceFiles.map((file) => readFile(file, 'utf8')));
  const quoted = new Set(sources.join().match(/(?<=['"`])[a-z][a-z0-9-]*(?=['"`])/g));
  return Object.entries(glyphs)
    .filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
    .map(([, code]) => String.fromCodePoint(code))
    .join('');
}

/** Writes the fonts into a web build as WOFF2, and returns the CSS that declares them. */
export async function writeFonts(webRoot, sourceFiles) {
  async function write(family, source, characters, descriptors) {
    const font = await subsetFont(await readFile(require.resolve(source)), characters, {
      targetFormat: 'woff2',
    });
    const address = `/assets/${family}.${createHash('sha256').update(font).digest('hex').slice(0, 16)}.woff2`;
    await writeFile(path.join(webRoot, address), font);
    return `@font-face{font-family:"${family}";src:url("${address}");${descriptors}}`;
  }

  const icons = await iconsNamedIn(sourceFiles);
  const rules = [await write('ionicons', `${ICON_SETS}/Fonts/Ionicons.ttf`, icons, 'font-display:block')];
  for (const [family, source] of Object.entries(TEXT_FONTS)) {
    for (const part of TEXT_PARTS) {
      const descriptors = `font-display:swap;unicode-range:${asUnicodeRange(part)}`;
      rules.push(await write(family, source, charactersIn(part), descriptors));
    }
  }
  return rules.join('');
}
