import last from 'lodash/last.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import zip from 'lodash/zip.js';
import {PRINT_COLORS} from '../colors.js';
import {measureText} from './font.js';
import {wrapText} from './wrap.js';

// The page is a stack of strips, each `{height, marks, keepWithNext}`, and can
// break between any two. A mark is `{text}`, `{fill}`, `{frame}` or
// `{signature}`, placed within its strip. Lengths are in points.

export const STYLES = {
  company: {size: 14, leading: 18, font: 'bold'},
  title: {size: 11.5, leading: 16, font: 'bold'},
  result: {size: 16, leading: 20, font: 'bold'},
  heading: {size: 8.5, leading: 12, font: 'bold'},
  body: {size: 9, leading: 11.5, font: 'regular'},
  strong: {size: 9, leading: 11.5, font: 'bold'},
  note: {size: 8, leading: 11, font: 'regular', color: PRINT_COLORS.muted},
  label: {size: 7, leading: 9, font: 'regular', color: PRINT_COLORS.muted},
};

export const PADDING = 5;

export const HAIRLINE = 0.5;

export const gap = height => ({height, marks: [], keepWithNext: true});

export const keepTogether = strips =>
  strips.map((strip, i) => ({...strip, keepWithNext: i < strips.length - 1}));

export const sumHeights = items => sumBy(items, 'height');

/** A paragraph `{text, style, color, align}` as lines, each with its mark. */
export function setLines({text, style, color, align}, {x, width}) {
  const share = {center: 0.5, right: 1}[align];
  return wrapText(text, width, style).map(line => ({
    height: style.leading,
    mark: {
      text: line,
      x: share ? x + share * (width - measureText(line, style)) : x,
      y: style.leading / 2,
      style,
      color: color ?? style.color ?? PRINT_COLORS.ink,
    },
  }));
}

/** Lines one under another, as marks. */
export function stackLines(lines, top = 0) {
  let y = top;
  return lines.map(({height, mark}) => {
    y += height;
    return {...mark, y: y - height + mark.y};
  });
}

/** A box's lines, in the parts between which a page may break. A label stays with the first. */
function setBox({label, paragraph}, room) {
  const [first, ...rest] = setLines(paragraph, room);
  const labelLines = label
    ? setLines({text: label, style: STYLES.label}, room)
    : [];
  return [[...labelLines, first], ...rest.map(line => [line])];
}

/**
 * A row of boxes, each `{width, label, paragraph}`. Every line is a strip of
 * its own, so that a long text runs on to the next page.
 */
export function boxRow(boxes, look = {}) {
  const {ground, border = PRINT_COLORS.rule, inset = 2} = look;
  const edges = range(boxes.length + 1).map(i =>
    sumBy(boxes.slice(0, i), 'width'),
  );
  const width = edges[boxes.length];
  const columns = boxes.map((box, i) =>
    setBox(box, {x: edges[i] + PADDING, width: box.width - 2 * PADDING}),
  );
  const across = y => ({fill: border, x: 0, y, width, height: HAIRLINE});
  return zip(...columns).map((row, i, rows) => {
    const parts = row.filter(Boolean);
    const [isFirst, isLast] = [i === 0, i === rows.length - 1];
    const top = isFirst ? inset : 0;
    const height =
      top + Math.max(...parts.map(sumHeights)) + (isLast ? inset : 0);
    return {
      height,
      marks: [
        ground && {fill: ground, x: 0, y: 0, width, height},
        ...edges.map(x => ({fill: border, x, y: 0, width: HAIRLINE, height})),
        isFirst && across(0),
        isLast && across(height),
        ...parts.flatMap(lines => stackLines(lines, top)),
      ].filter(Boolean),
    };
  });
}

/** Splits strips into the runs that keep together. One that no page could hold comes apart. */
function listRuns(strips, pageHeight) {
  const runs = [[]];
  for (const strip of strips) {
    last(runs).push(strip);
    if (!strip.keepWithNext) {
      runs.push([]);
    }
  }
  return runs.flatMap(run =>
    sumHeights(run) > pageHeight ? run.map(strip => [strip]) : [run],
  );
}

/** Deals strips out to pages, and gives each its `top`. */
export function paginate(strips, pageHeight) {
  const pages = [[]];
  let top = 0;
  for (const run of listRuns(strips, pageHeight)) {
    if (top + sumHeights(run) > pageHeight) {
      pages.push([]);
      top = 0;
    }
    for (const strip of run) {
      last(pages).push({...strip, top});
      top += strip.height;
    }
  }
  return pages;
}
