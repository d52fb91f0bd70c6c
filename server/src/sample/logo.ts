import sharp from 'sharp';
import type { Random } from './random';

const colours = ['#B4532A', '#1F6F54', '#27477D', '#7A3E8E', '#B02E4C', '#0F7C8A', '#8A6A12', '#3B4252'];
const shapes = [
  'M50 22 80 74H20z',
  'M50 20 78 44v34H58V58H42v20H22V44z',
  'M50 20a30 30 0 1 0 .1 0zm0 16a14 14 0 1 1-.1 0z',
  'M22 56h14v22H22zm21-16h14v38H43zm21-18h14v56H64z',
  'M50 18 78 34v32L50 82 22 66V34zm0 20L38 50l12 12 12-12z',
  'M56 18 28 56h18l-4 26 30-40H54z',
  'M24 76c0-34 18-52 52-52 0 34-18 52-52 52z',
  'M24 24h23v23H24zm29 29h23v23H53zm11-29a11.5 11.5 0 1 0 .1 0z',
];

/** A white shape on a colour, as a PNG. */
export function drawLogo(random: Random): Promise<Buffer> {
  const ground = `<rect width="100" height="100" fill="${random.pick(colours)}"/>`;
  const shape = `<path d="${random.pick(shapes)}" fill="#fff" fill-rule="evenodd"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 100 100">${ground}${shape}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
