import range from 'lodash/range.js';
import sum from 'lodash/sum.js';
import {PRINT_COLORS} from '../colors.js';
import {wrapText} from './wrap.js';

// The page is a stack of strips, each `{height, marks, keepWithNext}`, and can
// break between any two. A mark is `{text}`, `{fill}`, `{frame}` or `{signature}`, placed
// within its strip. Lengths are in points.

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

export const sumHeights = items => sum(items.map(it => it.height));

/** A paragraph `{text, style, color, align}` as lines, each with its mark. */
export function setLines({text, style, color, align}, {x, width}, measure) {
  const measureLine = line => measure(line, style);
  const share = {center: 0.5, right: 1}[align];
  return wrapText(text, width, measureLine).map(line => ({
    height: style.leading,
    mark: {
      text: line,
      x: share ? x + share * (width - measureLine(line)) : x,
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

/**
 * A row of boxes, each `{width, paragraphs}`. Every line is a strip of its own,
 * so that a long text runs on to the next page.
 */
export function boxRow(cells, measure, look = {}) {
  const {ground, border = PRINT_COLORS.rule, inset = 2} = look;
  const edges = range(cells.length + 1).map(i =>
    sum(cells.slice(0, i).map(cell => cell.width)),
  );
  const width = edges[cells.length];
  const columns = cells.map((cell, i) =>
    cell.paragraphs.flatMap(paragraph =>
      setLines(
        paragraph,
        {x: edges[i] + PADDING, width: cell.width - 2 * PADDING},
        measure,
      ),
    ),
  );
  const count = Math.max(...columns.map(lines => lines.length));
  return range(count).map(i => {
    const lines = columns.map(column => column[i]).filter(Boolean);
    const [isFirst, isLast] = [i === 0, i === count - 1];
    const top = isFirst ? inset : 0;
    const height =
      top + Math.max(...lines.map(it => it.height)) + (isLast ? inset : 0);
    const across = y => ({fill: border, x: 0, y, width, height: HAIRLINE});
    return {
      height,
      keepWithNext: isFirst && !isLast,
      marks: [
        ground && {fill: ground, x: 0, y: 0, width, height},
        ...edges.map(x => ({fill: border, x, y: 0, width: HAIRLINE, height})),
        isFirst && across(0),
        isLast && across(height),
        ...lines.flatMap(line => stackLines([line], top)),
      ].filter(Boolean),
    };
  });
}

/** Deals strips out to pages. Those that keep together move as one, if a page can hold them. */
export function paginate(strips, pageHeight) {
  const pages = [[]];
  let used = 0;
  let kept = 0;
  strips.forEach((strip, i) => {
    if (!strips[i - 1]?.keepWithNext) {
      let end = i;
      while (strips[end].keepWithNext && end < strips.length - 1) {
        end += 1;
      }
      kept = sumHeights(strips.slice(i, end + 1));
    }
    const needed = kept <= pageHeight ? kept : strip.height;
    if (used + needed > pageHeight) {
      pages.push([]);
      used = 0;
    }
    pages[pages.length - 1].push({...strip, top: used});
    used += strip.height;
    kept -= strip.height;
  });
  return pages;
}
