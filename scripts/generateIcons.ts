import fs from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';

interface IconVariant {
  /** The part of the SVG's 108-unit canvas to render. */
  viewBox: string;
  css: string;
  /** 0 is a square and 0.5 is a circle. */
  cornerRadiusRatio: number;
}

const SOURCE_PATH = 'src/assets/icon/icon.svg';
const IOS_ICON_PATH =
  'ios/RefereeWatch/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const PLAY_STORE_ICON_PATH = 'android/app/src/main/ic_launcher-playstore.png';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const PIXELS_PER_DP = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const SQUARE_ICON: IconVariant = {
  viewBox: '18 18 72 72',
  css: '',
  cornerRadiusRatio: 0,
};
const ADAPTIVE_LAYER = {
  viewBox: '0 0 108 108',
  cornerRadiusRatio: 0,
  sizeDp: 108,
};
const ANDROID_ICONS: Record<string, IconVariant & {sizeDp: number}> = {
  ic_launcher: {...SQUARE_ICON, cornerRadiusRatio: 0.2, sizeDp: 48},
  ic_launcher_round: {...SQUARE_ICON, cornerRadiusRatio: 0.5, sizeDp: 48},
  ic_launcher_background: {...ADAPTIVE_LAYER, css: '.foreground{display:none}'},
  ic_launcher_foreground: {...ADAPTIVE_LAYER, css: '.background{display:none}'},
  ic_launcher_monochrome: {
    ...ADAPTIVE_LAYER,
    css: '.background{display:none} .stroked{stroke:#fff} .filled{fill:#fff}',
  },
};

function renderIcon(svg: string, variant: IconVariant, sizePx: number): Sharp {
  const size = `width="${sizePx}" height="${sizePx}"`;
  const variantSvg = svg.replace(
    /viewBox="[^"]*">/,
    `viewBox="${variant.viewBox}" ${size}><style>${variant.css}</style>`,
  );
  const cornerRadiusPx = sizePx * variant.cornerRadiusRatio;
  const maskSvg = `<svg ${size}><rect ${size} rx="${cornerRadiusPx}"/></svg>`;
  return sharp(Buffer.from(variantSvg)).composite([
    {input: Buffer.from(maskSvg), blend: 'dest-in'},
  ]);
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await image.png({compressionLevel: 9}).toFile(outputPath);
  console.log(`Wrote ${outputPath}`);
}

async function generateIcons(): Promise<void> {
  const svg = await fs.readFile(SOURCE_PATH, 'utf8');

  // The App Store rejects an icon with an alpha channel.
  const iosIcon = renderIcon(svg, SQUARE_ICON, 1024).removeAlpha();
  await writePng(iosIcon, IOS_ICON_PATH);
  await writePng(renderIcon(svg, SQUARE_ICON, 512), PLAY_STORE_ICON_PATH);

  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    for (const [name, variant] of Object.entries(ANDROID_ICONS)) {
      await writePng(
        renderIcon(svg, variant, variant.sizeDp * pixelsPerDp),
        path.join(
          ANDROID_RESOURCE_DIRECTORY,
          `mipmap-${density}`,
          `${name}.png`,
        ),
      );
    }
  }
}

generateIcons();
