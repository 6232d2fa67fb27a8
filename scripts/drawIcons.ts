// Draws the app's icons into assets/images. Run it with: npx tsx scripts/drawIcons.ts
import sharp from 'sharp';

import { accentPairs, colors } from '@/lib/theme/colors';

// One third of a volleyball: three curved strips, from the middle of the ball outwards.
const STRIPS = [
  'M50 50C38 36 38 16 48 0L100 0L100 77C86 58 68 47 50 50Z',
  'M66 51C54 38 54 18 66 0L100 0L100 77C91 64 79 55 66 51Z',
  'M82 59C71 44 72 24 84 6L100 0L100 77C95 70 89 64 82 59Z',
];

const { accent, partner } = accentPairs.sand;

const panels = [0, 120, 240].flatMap((degrees) =>
  STRIPS.map(
    (path, strip) =>
      `<path d="${path}" transform="rotate(${degrees} 50 50)" fill="${strip === 1 ? partner : accent}"/>`,
  ),
);

/** `margin` is the room around a ball that is 100 across. */
function picture(pixels: number, margin: number) {
  const box = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">
      <clipPath id="ball"><circle cx="50" cy="50" r="48"/></clipPath>
      <g clip-path="url(#ball)" stroke="${colors.page}" stroke-width="3">${panels.join('')}</g>
    </svg>`),
  );
}

const pictures = {
  icon: picture(1024, 18).flatten({ background: colors.page }),
  // Android masks all but the middle two thirds.
  'adaptive-icon': picture(1024, 46),
  'splash-icon': picture(512, 22),
  logo: picture(216, 0),
  favicon: picture(96, 0),
};

for (const [name, image] of Object.entries(pictures)) {
  void image.png({ palette: true }).toFile(`assets/images/${name}.png`);
}
