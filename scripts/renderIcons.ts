import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { buildLogoMarkup, LOGO_GRADIENTS, LOGO_SIZE } from '../src/domain/logo';
import { DARK_COLORS, type Gradient } from '../src/theme/colors';
import { findChromium } from './findChromium';

interface IconImage {
  fileName: string;
  sizePx: number;
  /** The logo's side as a fraction of the image's. */
  logoFraction: number;
  gradient: Gradient;
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = join(__dirname, '../assets');
const WHITE: Gradient = ['#FFFFFF', '#FFFFFF'];

/** Keeps the corner tiles inside the 66 dp circle that no launcher mask clips on a 108 dp layer. */
const ADAPTIVE_LAYER = { sizePx: 1024, logoFraction: 0.42 };
/** Android 12+ clips the splash image to a circle. */
const SPLASH_IMAGE = { sizePx: 1024, logoFraction: 0.6 };

const IMAGES: IconImage[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    logoFraction: 0.6,
    gradient: LOGO_GRADIENTS.dark,
    backgroundColor: DARK_COLORS.background,
  },
  { fileName: 'adaptive-foreground.png', ...ADAPTIVE_LAYER, gradient: LOGO_GRADIENTS.dark },
  { fileName: 'adaptive-monochrome.png', ...ADAPTIVE_LAYER, gradient: WHITE },
  { fileName: 'notification-icon.png', sizePx: 96, logoFraction: 0.84, gradient: WHITE },
  { fileName: 'splash-dark.png', ...SPLASH_IMAGE, gradient: LOGO_GRADIENTS.dark },
  { fileName: 'splash-light.png', ...SPLASH_IMAGE, gradient: LOGO_GRADIENTS.light },
];

function buildPage({ logoFraction, gradient, backgroundColor = 'none' }: IconImage): string {
  const side = LOGO_SIZE / logoFraction;
  const origin = (LOGO_SIZE - side) / 2;
  return `<body style="margin: 0; background: ${backgroundColor}">
    <svg style="display: block" viewBox="${origin} ${origin} ${side} ${side}">
      ${buildLogoMarkup(gradient)}
    </svg>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(buildPage(image));
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, image.fileName), omitBackground: true });
      console.log(`Wrote assets/${image.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
