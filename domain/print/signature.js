// A signature is an SVG path of straight strokes between whole points of the pad.

export const SIGNATURE_PAD = {width: 600, height: 300};

/** About 2,500 points. */
export const SIGNATURE_LENGTH = 20_000;

export const SIGNATURE_STROKE = 5;

export const SIGNATURE_PATH = /^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)+$/;

/** Nearer points than this add nothing that shows. */
const LEAST_STEP = 3;

/** Less than this across is a slip of the finger. */
const LEAST_SIZE = 40;

const toPad = (value, max) => Math.round(Math.min(Math.max(value, 0), max));

const toPoint = ({x, y}) => [
  toPad(x, SIGNATURE_PAD.width),
  toPad(y, SIGNATURE_PAD.height),
];

const append = (path, more) =>
  path.length + more.length > SIGNATURE_LENGTH ? path : path + more;

/** The path with a dot where the finger came down. */
export function startStroke(path, position) {
  const point = toPoint(position).join(' ');
  return append(path, `M${point}L${point}`);
}

/** The path with its last stroke drawn on to where the finger is. */
export function continueStroke(path, position) {
  const [x, y] = toPoint(position);
  const [lastX, lastY] = path.slice(path.lastIndexOf('L') + 1).split(' ');
  return Math.hypot(x - lastX, y - lastY) >= LEAST_STEP
    ? append(path, `L${x} ${y}`)
    : path;
}

/** The box that holds all the ink. */
export function getSignatureBounds(path) {
  const numbers = path.match(/\d+/g).map(Number);
  const [[x, width], [y, height]] = [0, 1].map(axis => {
    const values = numbers.filter((_, i) => i % 2 === axis);
    const start = Math.min(...values) - SIGNATURE_STROKE;
    return [start, Math.max(...values) + SIGNATURE_STROKE - start];
  });
  return {x, y, width, height};
}

export function getSignatureViewBox(path) {
  const {x, y, width, height} = getSignatureBounds(path);
  return `${x} ${y} ${width} ${height}`;
}

/** Whether enough is drawn to be a signature. */
export function isSignature(path) {
  if (!path) {
    return false;
  }
  const {width, height} = getSignatureBounds(path);
  return Math.max(width, height) >= LEAST_SIZE;
}
