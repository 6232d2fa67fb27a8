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
  async function write(family, source, { display, characters }) {
    const font = await subsetFont(await readFile(require.resolve(source)), characters, {
      targetFormat: 'woff2',
      keepAllGlyphs: !characters,
    });
    const address = `/assets/${family}.${createHash('sha256').update(font).digest('hex').slice(0, 16)}.woff2`;
    await writeFile(path.join(webRoot, address), font);
    return `@font-face{font-family:"${family}";src:url("${address}");font-display:${display}}`;
  }

  const icons = { display: 'block', characters: await iconsNamedIn(sourceFiles) };
  const rules = [await write('ionicons', `${ICON_SETS}/Fonts/Ionicons.ttf`, icons)];
  for (const [family, source] of Object.entries(TEXT_FONTS)) {
    rules.push(await write(family, source, { display: 'swap' }));
  }
  return rules.join('');
}
