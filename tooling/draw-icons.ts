/** Redraws apps/mobile/assets. The mark is two plain rings, which say nothing of what the app is. */
import { mkdir, writeFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

const TEAL_AND_CREAM: [string, string] = ['#04A7C7', '#FCD3AA'];
const FOLDER = new URL('../apps/mobile/assets/', import.meta.url);

/** `span` is the share of the side that the mark covers. */
function draw(side: number, span: number, [outer, inner]: [string, string]): Sharp {
  const half = 50 / span;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"
      viewBox="${-half} ${-half} ${2 * half} ${2 * half}" fill="none" stroke-width="12" stroke-linecap="round">
    <path d="M 0 -44 A 44 44 0 1 0 44 0" stroke="${outer}"/>
    <circle cx="31.1" cy="-31.1" r="9" fill="${inner}"/>
    <circle r="18" stroke="${inner}"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

const ICONS = {
  'icon.png': draw(1024, 0.6, TEAL_AND_CREAM).flatten({ background: 'black' }),
  // Android crops an adaptive icon and the splash to the middle six tenths.
  'mark.png': draw(1024, 0.44, TEAL_AND_CREAM),
  'notification.png': draw(96, 0.88, ['white', 'white']),
};

await mkdir(FOLDER, { recursive: true });
for (const [name, image] of Object.entries(ICONS)) {
  await writeFile(new URL(name, FOLDER), await image.png({ compressionLevel: 9 }).toBuffer());
}
