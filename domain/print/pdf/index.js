import {PDFDocument} from 'pdfkit';
import {toBytes} from 'pdfkit/output';
import {inSlices} from '../../slices.js';
import {noticeWords} from '../../wording/index.js';
import {PRINT_COLORS} from '../colors.js';
import {formatMailSubject} from '../names.js';
import {getSignatureBounds, SIGNATURE_STROKE} from '../signature.js';
import {FONTS, toDrawableText} from './font.js';
import {layOutLetter} from './letter.js';
import {layOutPages, PRINT_AREA} from './pages.js';

/** Letter's. On the taller A4, the room that is over stays at the bottom. */
const TOP_MARGIN = 31;

/** A small signature is not blown up past this. */
const SIGNATURE_SCALE = 0.3;

/**
 * Lets copying and searching find `text` behind what `draw` draws. Poppler places
 * it by the axes at the span's end, so those are upright, as they are for text.
 */
function withActualText(doc, text, draw) {
  const flip = () => doc.transform(1, 0, 0, -1, 0, doc.page.height);
  doc.save();
  flip().markContent('Span', {actual: text});
  flip();
  draw();
  flip().endMarkedContent().restore();
}

function drawText(doc, {text, x, y, style, color}) {
  const drawn = toDrawableText(text);
  const draw = () =>
    doc
      .font(style.font, style.size)
      .fillColor(color)
      .text(drawn, x, y, {lineBreak: false, baseline: 'middle'});
  if (drawn === text) {
    draw();
  } else {
    withActualText(doc, text, draw);
  }
}

function drawSignature(doc, {signature, x, y, width, height}) {
  const ink = getSignatureBounds(signature);
  const scale = Math.min(
    width / ink.width,
    height / ink.height,
    SIGNATURE_SCALE,
  );
  doc
    .save()
    .translate(x, y + height - ink.height * scale)
    .scale(scale)
    .translate(-ink.x, -ink.y)
    .path(signature)
    .lineWidth(SIGNATURE_STROKE)
    .lineCap('round')
    .lineJoin('round')
    .stroke(PRINT_COLORS.ink)
    .restore();
}

function drawMark(doc, mark) {
  const {x, y, width, height} = mark;
  if (mark.text) {
    drawText(doc, mark);
  } else if (mark.fill) {
    doc.rect(x, y, width, height).fill(mark.fill);
  } else if (mark.frame) {
    doc.lineWidth(mark.thickness).roundedRect(x, y, width, height, 3);
    doc.stroke(mark.frame);
  } else if (mark.signature) {
    drawSignature(doc, mark);
  }
}

function startPdf(paper, title) {
  const doc = new PDFDocument({
    size: paper,
    autoFirstPage: false,
    font: null,
    pdfVersion: '1.5',
    lang: 'en',
    info: {Title: title},
  });
  for (const [name, font] of Object.entries(FONTS)) {
    doc.registerFont(name, font);
  }
  return {doc, bytes: toBytes(doc)};
}

/** Resolves with the bytes of one PDF of many letters; see `layOutLetter`. */
export async function lettersPdf({letters, paper}, onProgress) {
  const {doc, bytes} = startPdf(paper, noticeWords.letters);
  const draw = ([letter]) =>
    layOutLetter(letter, paper).forEach(marks => {
      doc.addPage();
      marks.forEach(mark => drawMark(doc, mark));
    });
  await inSlices(letters, draw, onProgress, 1);
  doc.end();
  return bytes;
}

/** Resolves with the bytes of a PDF, from `describeReport`'s result for a completed report. */
export function reportPdf(description) {
  const {doc, bytes} = startPdf(
    description.paper,
    formatMailSubject([description]),
  );
  const {scale, pages} = layOutPages(description);
  for (const marks of pages) {
    doc.addPage();
    doc.translate((doc.page.width - PRINT_AREA.width) / 2, TOP_MARGIN);
    doc.scale(scale);
    marks.forEach(mark => drawMark(doc, mark));
  }
  doc.end();
  return bytes;
}
