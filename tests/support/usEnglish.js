const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';

/** Spellings, words, dates and times that a US tester would find foreign. */
export const NOT_US = new RegExp(
  [
    'licence|post ?code|suburb|expiry|fortnight|whilst|cheque|enquir',
    '(cancel|label|travel|model)l(ed|ing)',
    '(col|behavi|neighb|fav|hon|lab)our',
    '(met|lit|cent)res?\\b',
    '(organ|recogn|author|custom|summar|apolog|final|minim|synchron)is[aei]',
    '\\b(grey|(un)?tick(s|ed)?)\\b',
    `\\b\\d\\d? ${MONTH}(uary|ruary|ch|il|e|y|ust|tember|ober|ember)?\\b`,
    '\\b(0\\d|1[3-9]|2[0-3]):[0-5]\\d',
  ].join('|'),
  'i',
);
