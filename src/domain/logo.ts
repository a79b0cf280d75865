/** The side of the logo's square view box. */
export const LOGO_SIZE = 100;

const TILE_SIZE = 29;
const TILE_PITCH = (LOGO_SIZE - TILE_SIZE) / 2;
/** Row by row. The opaque tiles form a T. */
const TILE_OPACITIES = [1, 1, 1, 0.32, 1, 0.32, 0.18, 1, 0.18];

/** The accent gradient, deepened where the background is light. */
export const LOGO_GRADIENTS = {
  dark: ['#2BDFF2', '#3BE6A4'],
  light: ['#00A5BD', '#10B377'],
} as const;

/** The logo's tiles as SVG `rect` attributes, shared by the app, its icons and the report. */
export const LOGO_TILES = TILE_OPACITIES.map((opacity, index) => ({
  x: (index % 3) * TILE_PITCH,
  y: Math.floor(index / 3) * TILE_PITCH,
  width: TILE_SIZE,
  height: TILE_SIZE,
  rx: 8.5,
  opacity,
}));

/** The gradient's axis as SVG `linearGradient` attributes. */
export const LOGO_GRADIENT_AXIS = { x1: 10, y1: 0, x2: 80, y2: 80 };

function formatAttributes(attributes: Record<string, number>): string {
  return Object.entries(attributes)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');
}

/** Returns the logo as SVG elements for a view box of LOGO_SIZE. */
export function buildLogoMarkup([startColor, endColor]: readonly [string, string]): string {
  const tiles = LOGO_TILES.map((tile) => `<rect ${formatAttributes(tile)}/>`);
  return `
    <linearGradient id="logo" gradientUnits="userSpaceOnUse" ${formatAttributes(LOGO_GRADIENT_AXIS)}>
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <g fill="url(#logo)">${tiles.join('')}</g>`;
}
