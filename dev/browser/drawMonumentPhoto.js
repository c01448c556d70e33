import { createSampleRandom } from '../samples/createSampleRandom.js';
import { createSampleInscription } from '../samples/createSampleInscription.js';

const WIDTH = 900;
const HEIGHT = 1200;
const GROUND_Y = 1050;

// Hue, saturation and lightness of sandstone, limestone, red sandstone, granite and marble.
const STONE_COLORS = [
  [38, 30, 68],
  [45, 12, 74],
  [14, 26, 58],
  [210, 5, 58],
  [40, 10, 84],
];

// SVG outlines, 520 wide around x = 0, that stand on y = 0.
const OUTLINES = [
  'M-260 0V-660a260 260 0 0 1 520 0V0z',
  'M-260 0V-750L0-930 260-750V0z',
  'M-260 0V-720h70a190 190 0 0 1 380 0h70V0z',
  'M-260 0V-790Q0-950 260-790V0z',
  'M-260 0V-770Q-150-760-110-850T110-850Q150-760 260-770V0z',
  'M-260 0V-700l90-110 70 50 110-70 80 80 90-20 80 90V0z',
];

const toColor = (hue, saturation, lightness, alpha = 1) =>
  `hsl(${hue} ${saturation}% ${lightness}% / ${alpha})`;

function drawSpots(context, random, { count, area: [left, top, right, bottom], radius, getColor }) {
  for (let index = 0; index < count; index += 1) {
    context.fillStyle = getColor();
    context.beginPath();
    const [x, y] = [random.getNumber(left, right), random.getNumber(top, bottom)];
    context.arc(x, y, random.getNumber(radius / 4, radius), 0, 2 * Math.PI);
    context.fill();
  }
}

// The background is drawn small and enlarged, which puts it out of focus.
function drawBackground(context, random, leafHue) {
  const background = new OffscreenCanvas(WIDTH / 10, HEIGHT / 10).getContext('2d');
  const getColor = () =>
    toColor(leafHue + random.getNumber(-25, 15), 34, random.getNumber(16, 58), 0.5);
  background.fillStyle = toColor(200, 45, 84);
  background.fillRect(0, 0, 90, 30);
  background.fillStyle = toColor(leafHue, 32, 34);
  background.fillRect(0, 30, 90, 90);
  drawSpots(background, random, { count: 260, area: [0, 0, 90, 70], radius: 7, getColor });
  background.fillStyle = toColor(40, 8, 56);
  for (const x of [-4, 12, 68, 82]) {
    background.beginPath();
    background.roundRect(x, random.getNumber(56, 66), 13, 24, [6, 6, 0, 0]);
    background.fill();
  }
  drawSpots(background, random, { count: 200, area: [0, 82, 90, 120], radius: 4, getColor });
  context.filter = 'blur(6px)';
  context.drawImage(background.canvas, -20, -20, WIDTH + 40, HEIGHT + 40);
  context.filter = 'none';
}

function drawStone(context, random, outline, [hue, saturation, lightness]) {
  context.save();
  context.translate(26, 6);
  context.fillStyle = toColor(hue, saturation, lightness - 32);
  context.fill(outline);
  context.translate(-26, -6);
  context.clip(outline);
  const gradient = context.createLinearGradient(-260, -900, 200, 0);
  gradient.addColorStop(0, toColor(hue, saturation, lightness + 7));
  gradient.addColorStop(1, toColor(hue + 12, saturation - 4, lightness - 14));
  context.fillStyle = gradient;
  context.fill(outline);

  const area = [-260, -950, 260, 0];
  const getShade = (alpha) => () => toColor(hue, 10, random.getNumber(15, 95), alpha);
  drawSpots(context, random, { count: 120, area, radius: 70, getColor: getShade(0.035) });
  drawSpots(context, random, { count: 2500, area, radius: 2.5, getColor: getShade(0.16) });
  drawSpots(context, random, {
    count: 320,
    area: [-260, -random.getNumber(60, 170), 260, 0],
    radius: 12,
    getColor: () => toColor(random.getNumber(60, 100), 35, 34, 0.16),
  });
  context.translate(0, -50);
  context.scale(0.88, 0.91);
  context.lineWidth = 5;
  context.strokeStyle = toColor(hue, saturation, lightness - 30, 0.5);
  context.stroke(outline);
  context.restore();
}

// A light copy under a dark one makes the letters look incised.
function drawInscription(context, lines, script) {
  const lineHeight = Math.min(72, 570 / lines.length);
  context.font = `bold ${lineHeight * 0.76}px serif`;
  context.textAlign = 'center';
  context.direction = script === 'hebrew' ? 'rtl' : 'ltr';
  lines.forEach((transcribedLine, index) => {
    const line = transcribedLine.replace(/[[\]]/g, '');
    const y = -640 + index * lineHeight;
    context.fillStyle = toColor(40, 30, 97, 0.6);
    context.fillText(line, 1.5, y + 2, 400);
    context.fillStyle = toColor(30, 15, 16, 0.8);
    context.fillText(line, 0, y, 400);
  });
}

function drawGrass(context, random, leafHue) {
  context.lineCap = 'round';
  for (let index = 0; index < 1500; index += 1) {
    const x = random.getNumber(0, WIDTH);
    const y = GROUND_Y + (index / 1500) * 190;
    const height = random.getNumber(25, 85);
    context.strokeStyle = toColor(
      leafHue + random.getNumber(-22, 12),
      40,
      random.getNumber(20, 52),
    );
    context.lineWidth = random.getNumber(2, 5);
    context.beginPath();
    context.moveTo(x, y);
    context.quadraticCurveTo(x, y - height / 2, x + random.getNumber(-28, 28), y - height);
    context.stroke();
  }
}

/** Draws an inscribed gravestone in the grass. Each seed gives another stone. */
export function drawMonumentPhoto({ seed, script }) {
  const random = createSampleRandom(seed);
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const leafHue = random.getNumber(72, 118);

  drawBackground(context, random, leafHue);
  context.translate(WIDTH / 2 + random.getNumber(-20, 20), GROUND_Y + 20);
  context.rotate(random.getNumber(-0.04, 0.04));
  context.scale(random.getNumber(1, 1.14), 1);
  const outline = new Path2D(OUTLINES[seed % OUTLINES.length]);
  drawStone(context, random, outline, STONE_COLORS[seed % STONE_COLORS.length]);
  const language = { hebrew: 'hebrew', latin: 'german', cyrillic: 'russian' }[script];
  drawInscription(context, createSampleInscription(random, language).lines, script);
  context.resetTransform();
  drawGrass(context, random, leafHue);
  return canvas;
}
