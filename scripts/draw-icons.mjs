// Makes every icon and launch image from assets/knot.svg.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT = path.join(import.meta.dirname, '..');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/GiftRecordBook/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const NAVY = '#1f3a89';

// Drawn large and scaled down, which keeps the gaps between the strands even.
const knot = await sharp(path.join(ROOT, 'assets/knot.svg'), { density: 288 }).png().toBuffer();

const square = (size, fill, radius = 0) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
        <rect width="${size}" height="${size}" rx="${radius}" fill="${fill}" />
      </svg>`,
    ),
  );

/** Centres the knot on `ground`, inside a circle of the given diameter. */
async function withKnot(ground, diameter) {
  const evenDiameter = 2 * Math.round(diameter / 2);
  return ground.composite([{ input: await sharp(knot).resize(evenDiameter).toBuffer() }]);
}

const tile = (size, radius = size * 0.22) => withKnot(square(size, NAVY, radius), size * 0.92);
const bare = (size, diameter) => withKnot(square(size, 'none'), diameter);

/** White on clear, with no margin: Android's status bar uses only the shape. */
async function silhouette(size) {
  const input = await sharp(knot)
    .trim()
    .resize(size, size, { fit: 'contain', background: '#0000' })
    .toBuffer();
  return square(size, '#fff').composite([{ input, blend: 'dest-in' }]);
}

async function save(file, image) {
  const target = path.join(ROOT, file);
  await mkdir(path.dirname(target), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(target);
  console.log(file);
}

await save('assets/icon.png', await tile(192));

// The App Store refuses an icon that has an alpha channel.
await save(`${IOS}/AppIcon.appiconset/icon.png`, (await tile(1024, 0)).removeAlpha());
for (const scale of [2, 3]) {
  await save(`${IOS}/LaunchKnot.imageset/knot@${scale}x.png`, sharp(knot).resize(180 * scale));
}

for (const [density, dp] of Object.entries(DENSITIES)) {
  const mipmap = `${ANDROID}/mipmap-${density}`;
  const drawable = `${ANDROID}/drawable-${density}`;
  await save(`${mipmap}/ic_launcher.png`, await tile(48 * dp));
  // Android may mask these two down to circles of 66 dp and 192 dp.
  await save(`${mipmap}/ic_launcher_foreground.png`, await bare(108 * dp, 62 * dp));
  await save(`${drawable}/launch_knot.png`, await bare(288 * dp, 180 * dp));
  await save(`${drawable}/ic_notification.png`, await silhouette(24 * dp));
}
