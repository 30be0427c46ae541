import {joinParts} from '../../naming.js';
import {printed} from '../../wording/index.js';
import {toDrawableText, UNDRAWN} from './font.js';
import {layOutForm} from './form.js';
import {paginate, setLines, stackLines, STYLES, sumHeights} from './strips.js';

/** What A4 and Letter have in common within a margin of 11 mm, so either prints on both. */
export const PRINT_AREA = {width: 532, height: 730};

const FOOT_HEIGHT = 22;

/** A report is set at the first of these that gets it on one page. */
const SCALES = [1.1, 1, 0.9, 0.82];

/** The scale of a report that runs on whatever is done. */
const RUNNING_SCALE = 1;

function layOutAt(scale, description) {
  const width = PRINT_AREA.width / scale;
  const height = PRINT_AREA.height / scale - FOOT_HEIGHT;
  const strips = layOutForm(description, width);
  return {scale, width, height, pages: paginate(strips, height)};
}

function fitPages(description) {
  for (const scale of SCALES) {
    const layout = layOutAt(scale, description);
    if (layout.pages.length === 1) {
      return layout;
    }
  }
  return layOutAt(RUNNING_SCALE, description);
}

const isUndrawn = ({text}) => text && toDrawableText(text) !== text;

/** Names the report on each page, under a note if the page has a character that is not drawn. */
const listFootTexts = ({number, state}, marks, pageText) =>
  [
    marks.some(isUndrawn) && printed.undrawn(UNDRAWN),
    joinParts([pageText, `${printed.number}: ${number}`, state], ' · '),
  ].filter(Boolean);

/** A report's pages as lists of marks, and the `scale` at which to draw them. */
export function layOutPages(description) {
  const {scale, width, height, pages} = fitPages(description);
  return {
    scale,
    pages: pages.map((strips, i) => {
      const marks = strips.flatMap(strip =>
        strip.marks.map(mark => ({...mark, y: strip.top + mark.y})),
      );
      const pageText = printed.page(i + 1, pages.length);
      const foot = listFootTexts(description, marks, pageText).flatMap(text =>
        setLines({text, style: STYLES.label}, {x: 0, width}),
      );
      const top = height + FOOT_HEIGHT - sumHeights(foot);
      return [...marks, ...stackLines(foot, top)];
    }),
  };
}
