// Draws the icons, splash images and TV banners of both apps from the logo.
import sharp from 'sharp';

const FONT_PATH = 'node_modules/@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';
const INK = '#1A2639';
const WHITE = '#FFFFFF';

const PALE_BLUE = '<rect width="100" height="100" fill="#C1E0EC"/>';
const DUSK = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#0F2452"/><stop offset=".6" stop-color="#3B5A9A"/><stop offset=".9" stop-color="#C98AA0"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>
  <path d="M0 86 14 78 32 88 48 84 66 91 84 80 100 88V100H0z" fill="#27346A"/>
  <path d="M0 94 20 89 42 96 68 93 100 97V100H0z" fill="#141D45"/>`;

interface StoreImage {
  path: string;
  size: [width: number, height: number];
  /** The logo's height, as a fraction of the image's. */
  logoFraction: number;
  color: string;
  /** SVG content on a 100 x 100 grid. Without it, the image is transparent. */
  background?: string;
  hasName?: boolean;
}

function createTvImage(name: string, width: number, height: number): StoreImage {
  return {
    path: `tv/assets/${name}.png`,
    size: [width, height],
    logoFraction: 0.38,
    color: WHITE,
    background: DUSK,
    hasName: true,
  };
}

const IMAGES: StoreImage[] = [
  {
    path: 'phone/assets/icon.png',
    size: [1024, 1024],
    logoFraction: 0.7,
    color: INK,
    background: PALE_BLUE,
  },
  { path: 'phone/assets/adaptive-icon.png', size: [1024, 1024], logoFraction: 0.48, color: INK },
  { path: 'phone/assets/splash.png', size: [1024, 1024], logoFraction: 0.7, color: INK },
  { path: 'phone/assets/splash-dark.png', size: [1024, 1024], logoFraction: 0.7, color: WHITE },
  {
    path: 'tv/assets/icon.png',
    size: [1024, 1024],
    logoFraction: 0.56,
    color: WHITE,
    background: DUSK,
  },
  { path: 'tv/assets/splash.png', size: [1024, 1024], logoFraction: 0.7, color: WHITE },
  createTvImage('android-banner', 640, 360),
  createTvImage('apple-icon', 1280, 768),
  createTvImage('apple-icon-small', 400, 240),
  createTvImage('apple-icon-small-2x', 800, 480),
  createTvImage('top-shelf', 1920, 720),
  createTvImage('top-shelf-2x', 3840, 1440),
  createTvImage('top-shelf-wide', 2320, 720),
  createTvImage('top-shelf-wide-2x', 4640, 1440),
];

function createSvg(width: number, height: number, gridSize: number, content = ''): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${gridSize} ${gridSize}" preserveAspectRatio="none">${content}</svg>`,
  );
}

function drawLogo(size: number, color: string): Buffer {
  return createSvg(
    size,
    size,
    96,
    `
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M10 34 48 9l38 25v34a8 8 0 0 1-8 8H18a8 8 0 0 1-8-8zM32 88h32" stroke="${color}" stroke-width="5.5"/>
      <g stroke="#F09A2E" stroke-width="5"><circle cx="48" cy="47" r="17"/><path d="M48 39v9l6 4"/></g>
    </g>`,
  );
}

function drawName(fontSize: number, color: string) {
  const text = {
    text: `<span foreground="${color}">Mantel</span>`,
    font: `Inter Ultra-Bold ${fontSize}px`,
    fontfile: FONT_PATH,
    rgba: true,
  };
  return sharp({ text }).png().toBuffer({ resolveWithObject: true });
}

async function writeImage({
  path,
  size: [width, height],
  logoFraction,
  color,
  background,
  hasName,
}: StoreImage): Promise<void> {
  const logoSize = Math.round(height * logoFraction);
  const name = hasName ? await drawName(Math.round(logoSize * 0.62), color) : null;
  const nameOffset = Math.round(logoSize * 1.1);
  const left = Math.round((width - (name ? nameOffset + name.info.width : logoSize)) / 2);
  const getCenteredTop = (layerHeight: number) => Math.round((height - layerHeight) / 2);

  const layers = [{ input: drawLogo(logoSize, color), left, top: getCenteredTop(logoSize) }];
  if (name) {
    layers.push({
      input: name.data,
      left: left + nameOffset,
      top: getCenteredTop(name.info.height),
    });
  }
  const image = sharp(
    await sharp(createSvg(width, height, 100, background))
      .composite(layers)
      .toBuffer(),
  );
  // The App Store refuses an icon with an alpha channel.
  await (background ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(path);
}

void Promise.all(IMAGES.map(writeImage));
