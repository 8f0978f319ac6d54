// A crescent moon cradles a glowing heart. The origin is the center of the icon.

/** The side of the icon's visible square, in SVG user units. */
export const ICON_SIZE = 1024;

const HEART_CENTER = 'translate(62 -84)';
const HEART_PATH =
  'M0 -88C22 -128 56 -146 92 -146C148 -146 186 -102 186 -46C186 42 96 112 18 162Q0 173 -18 162' +
  'C-96 112 -186 42 -186 -46C-186 -102 -148 -146 -92 -146C-56 -146 -22 -128 0 -88Z';
const MOON_PATH = 'M-302 -120A325 325 0 1 0 302 -120A302 296 0 0 1 -302 -120Z';
const FULL_BLEED = 'x="-50%" y="-50%" width="100%" height="100%"';

const GRADIENTS = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="-512" x2="0" y2="512">
    <stop stop-color="#0D1226"/>
    <stop offset="0.5" stop-color="#0B2236"/>
    <stop offset="1" stop-color="#045466"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop offset="0.15" stop-color="#FF7A2E" stop-opacity="0.75"/>
    <stop offset="0.45" stop-color="#FF7A3C" stop-opacity="0.3"/>
    <stop offset="0.7" stop-color="#FF7A3C" stop-opacity="0.09"/>
    <stop offset="1" stop-color="#FF7A3C" stop-opacity="0"/>
  </radialGradient>
  <radialGradient id="heart" cy="0.42" r="0.62">
    <stop stop-color="#FFD08A"/>
    <stop offset="1" stop-color="#FF9F43"/>
  </radialGradient>
  <linearGradient id="moon" x2="0" y2="1">
    <stop offset="0.4" stop-color="#FFE6B0"/>
    <stop offset="1" stop-color="#FFC878"/>
  </linearGradient>`;

const GLOW = `<circle r="480" transform="${HEART_CENTER}" fill="url(#glow)"/>`;

function drawMark(moonPaint: string, heartPaint: string): string {
  return `
    <path d="${MOON_PATH}" transform="rotate(36)" fill="${moonPaint}"
      stroke="${moonPaint}" stroke-width="24" stroke-linejoin="round"/>
    <path d="${HEART_PATH}" transform="${HEART_CENTER} rotate(12)" fill="${heartPaint}"/>`;
}

export const BACKGROUND = `<rect ${FULL_BLEED} fill="url(#sky)"/>`;
export const FOREGROUND = GLOW + drawMark('url(#moon)', 'url(#heart)');
export const MONOCHROME = drawMark('black', 'black');
export const SQUARE_ICON = BACKGROUND + FOREGROUND;

/** Android 7 applies no mask of its own. */
export const ROUNDED_ICON = `
  <clipPath id="mask"><rect x="-470" y="-470" width="940" height="940" rx="210"/></clipPath>
  <g clip-path="url(#mask)">${SQUARE_ICON}</g>`;

/** The lock screen shows this at full width in a dark room, so it is small and dim. */
export const ARTWORK = `
  ${BACKGROUND}
  <g transform="scale(0.7)">${GLOW}${drawMark('#FF9F43', '#FF8A33')}</g>
  <rect ${FULL_BLEED} fill="black" opacity="0.4"/>`;

export function createSvg(content: string, viewSize: number): string {
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
      <defs>${GRADIENTS}</defs>
      ${content}
    </svg>`;
}
