import { LIGHT_COLORS } from './colors';

const LUG_ANGLES = [0, 60, 120, 180, 240, 300];

/** A wheel hub in white, centred on the origin of a 100-unit square. */
export const HUB_MARK = `<g fill="#fff"><circle r="28" fill="none" stroke="#fff" stroke-width="9"/><circle r="7"/>${LUG_ANGLES.map(
  (angle) => `<circle cx="15.5" r="2.9" transform="rotate(${angle})"/>`,
).join('')}</g>`;

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100"><rect x="-50" y="-50" width="100" height="100" rx="25" fill="${LIGHT_COLORS.primary}"/>${HUB_MARK}</svg>`;
