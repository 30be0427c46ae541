import {joinParts} from '../../naming.js';
import {printed} from '../../wording/index.js';
import {PRINT_COLORS} from '../colors.js';
import {
  HAIRLINE,
  paginate,
  setLines,
  stackLines,
  STYLES,
  sumHeights,
} from './strips.js';

// Lengths are in points from the paper's top left corner.

/** What shows in the window of a #10 or a DL envelope, of a sheet folded in three. */
const WINDOW = {x: 72, top: 158, width: 210, height: 65};
const FIRST_FOLDS = {Letter: 264, A4: 280.6};

const HEAD = {x: 72, top: 40, width: 451, height: 80};
const BODY = {x: 72, top: 60, width: 451, height: 670};
const FIRST_BODY_TOP = 292;

const TEXT = {size: 10.5, leading: 14, font: 'regular'};
const SCALES = [1, 0.9, 0.8, 0.7, 0.6];

/** Paragraphs at the largest size that fits a box. As a last resort, their lines run together. */
function fitInto(box, paragraphs) {
  const set = (scale, lineEnd) =>
    paragraphs.flatMap(({text, style: {font, size, leading}}) =>
      setLines(
        {
          text: text.replace(/\n/g, lineEnd),
          style: {font, size: size * scale, leading: leading * scale},
        },
        box,
      ),
    );
  const scale = SCALES.find(it => sumHeights(set(it, '\n')) <= box.height);
  return stackLines(
    scale ? set(scale, '\n') : set(Math.min(...SCALES), ', '),
    box.top,
  );
}

/** A letter's pages, as lists of marks. `from` and `to` are lists of lines, a name first. */
export function layOutLetter({from, to, date, subject, body}, paper) {
  const head = [
    ...fitInto(HEAD, [
      {text: from[0] ?? '', style: STYLES.company},
      {text: from.slice(1).join('\n'), style: STYLES.body},
    ]),
    ...fitInto(WINDOW, [{text: to.join('\n'), style: TEXT}]),
    {
      fill: PRINT_COLORS.muted,
      x: 18,
      y: FIRST_FOLDS[paper],
      width: 12,
      height: HAIRLINE,
    },
  ];
  const lines = [
    {text: `${date}\n`, style: TEXT},
    {text: `${subject}\n`, style: {...TEXT, font: 'bold'}},
    {text: body, style: TEXT},
  ]
    .flatMap(paragraph => setLines(paragraph, BODY))
    .map(({height, mark}) => ({height, marks: [mark]}));
  const underHead = {height: FIRST_BODY_TOP - BODY.top, marks: []};
  const pages = paginate([underHead, ...lines], BODY.height);
  return pages.map((strips, i) => {
    // Whoever fills the envelopes has to see which sheets belong together.
    const foot = joinParts([printed.page(i + 1, pages.length), to[0]], ' · ');
    return [
      ...(i === 0 ? head : []),
      ...strips.flatMap(({top, marks}) =>
        marks.map(mark => ({...mark, y: BODY.top + top + mark.y})),
      ),
      ...stackLines(
        pages.length > 1
          ? setLines({text: foot, style: STYLES.note}, BODY)
          : [],
        BODY.top + BODY.height + TEXT.leading,
      ),
    ];
  });
}
