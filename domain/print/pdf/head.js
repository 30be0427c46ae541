import {joinParts} from '../../naming.js';
import {labels, printed, terms} from '../../wording/index.js';
import {PRINT_COLORS} from '../colors.js';
import {setLines, stackLines, STYLES, sumHeights} from './strips.js';

const RESULT_WIDTH = 132;
const RESULT_BORDER = 1.5;
const SPACE = 6;

const linesToStrips = lines =>
  lines.map(({height, mark}) => ({height, marks: [mark]}));

function letterhead({name, contact}, width) {
  const paragraphs = [
    {text: name, style: STYLES.company},
    {text: contact, style: STYLES.note},
  ].filter(it => it.text);
  const rule = {fill: PRINT_COLORS.accent, x: 0, y: 4, width, height: 1.5};
  return [
    ...linesToStrips(paragraphs.flatMap(it => setLines(it, {x: 0, width}))),
    {height: 5.5 + SPACE, marks: [rule]},
  ];
}

function resultLines({result, tone, state, overridden}, box) {
  const look = {color: PRINT_COLORS[tone], align: 'center'};
  return [
    {text: `${labels.result}: ${terms.results[result]}`, style: STYLES.result},
    state && {text: state.toUpperCase(), style: STYLES.strong},
    overridden && {text: printed.byOverride, style: STYLES.note},
  ]
    .filter(Boolean)
    .flatMap(it => setLines({...it, ...look}, box));
}

/** The title and the number, beside the result in its frame. */
function titleAndResult(description, width) {
  const {title, number, testDate, tone} = description;
  const box = {x: width - RESULT_WIDTH, width: RESULT_WIDTH};
  const reference = joinParts(
    [`${printed.number}: ${number}`, `${labels.testDate}: ${testDate}`],
    ' · ',
  );
  const left = [
    {text: title, style: STYLES.title},
    {text: reference, style: STYLES.body},
  ].flatMap(it => setLines(it, {x: 0, width: box.x - SPACE}));
  const right = resultLines(description, box);
  const height = Math.max(sumHeights(left), sumHeights(right) + SPACE);
  const centre = lines => stackLines(lines, (height - sumHeights(lines)) / 2);
  const frame = {
    ...box,
    y: 0,
    height,
    frame: PRINT_COLORS[tone],
    thickness: RESULT_BORDER,
  };
  return {height, marks: [...centre(left), frame, ...centre(right)]};
}

/** The strips at the top of the first page. */
export const layOutHead = (description, width) => [
  ...letterhead(description.letterhead, width),
  titleAndResult(description, width),
];
