// Draws the app's icons into assets/images and public. Run it with: npx tsx scripts/drawIcons.ts
import sharp from 'sharp';

import { accentPairs, palettes } from '@/lib/theme/colors';

// One third of a volleyball: three curved strips, from the middle of the ball outwards.
const STRIPS = [
  'M50 50C38 36 38 16 48 0L100 0L100 77C86 58 68 47 50 50Z',
  'M66 51C54 38 54 18 66 0L100 0L100 77C91 64 79 55 66 51Z',
  'M82 59C71 44 72 24 84 6L100 0L100 77C95 70 89 64 82 59Z',
];

const { accent, partner } = accentPairs.dark.sand;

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
      <g clip-path="url(#ball)" stroke="${palettes.dark.page}" stroke-width="3">${panels.join('')}</g>
    </svg>`),
  );
}

/** Android keeps only the outline of a notification's icon, so the seams are cut out of a white ball. */
function silhouette(pixels: number) {
  const seams = panels.join('').replaceAll(/fill="[^"]+"/g, 'fill="white"');
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
      <mask id="seams"><g stroke="black" stroke-width="5">${seams}</g></mask>
      <circle cx="50" cy="50" r="46" fill="white" mask="url(#seams)"/>
    </svg>`),
  );
}

const pictures = {
  'assets/images/icon': picture(1024, 18).flatten({ background: palettes.dark.page }),
  // Android masks all but the middle two thirds.
  'assets/images/adaptive-icon': picture(1024, 46),
  'assets/images/splash-icon': picture(512, 22),
  'assets/images/notification-icon': silhouette(96),
  'assets/images/logo': picture(216, 0),
  'assets/images/favicon': picture(96, 0),
  'public/app-icon': picture(512, 18).flatten({ background: palettes.dark.page }),
};

for (const [name, image] of Object.entries(pictures)) {
  void image.png({ palette: true }).toFile(`${name}.png`);
}
