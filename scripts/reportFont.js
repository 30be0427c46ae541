import {readFileSync, writeFileSync} from 'node:fs';
import {create} from 'fontkit';
import subsetFont from 'subset-font';

// Writes the PDF's font as a module, which the phone, the browser and the
// server all load the same way. Run it after changing the ranges.

const TARGET = new URL('../domain/print/pdf/fontData.js', import.meta.url);

const WEIGHTS = {regular: '400Regular', bold: '600SemiBold'};

const RANGES = [
  [0x20, 0x24f], // Latin
  [0x250, 0x328], // Phonetic letters, modifiers such as the ʻokina, and accents
  [0x370, 0x4ff], // Greek and Cyrillic
  [0x1e00, 0x1eff], // Vietnamese, and more Latin
  [0x2010, 0x2044], // Punctuation
  [0x2070, 0x20bf], // Superscripts, subscripts and currencies
  [0x2100, 0x2265], // Signs, fractions, arrows and arithmetic
  [0x25a0, 0x25cf], // Shapes
  [0x26a0, 0x2717], // The warning sign, a tick and a cross
];

const isWanted = code =>
  RANGES.some(([min, max]) => code >= min && code <= max);

const readSource = weight =>
  readFileSync(
    new URL(
      `../node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
      import.meta.url,
    ),
  );

const {characterSet, copyright} = create(readSource(WEIGHTS.regular));
const characters = String.fromCodePoint(...characterSet.filter(isWanted));

const data = {};
for (const [name, weight] of Object.entries(WEIGHTS)) {
  const font = await subsetFont(readSource(weight), characters, {
    targetFormat: 'truetype',
    noHinting: true,
    noLayoutClosure: true,
    // With no kerning or ligatures, a line is as wide as its characters.
    dropTables: ['GSUB', 'GPOS', 'GDEF'],
  });
  data[name] = font.toString('base64');
}

writeFileSync(
  TARGET,
  `// Made by scripts/reportFont.js. ${copyright}. Licence: OFL.txt.
export default ${JSON.stringify(data, null, 2)};
`,
);
