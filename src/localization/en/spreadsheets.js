import {counted, grouped} from './numbers';

const devices = count => counted(count, 'device');
const records = count => counted(count, 'record');

const joinCounts = parts => parts.filter(Boolean).join(', ');

export default {
  spreadsheets: {
    title: 'Spreadsheets',
    importTitle: 'Import devices',
    fromHome: 'Import a spreadsheet',
    intro: {
      title: 'Bring in your list',
      text: 'Choose an Excel workbook (.xlsx) or a file saved as “CSV UTF-8”. It needs columns for customer, serial number and type. You see what it will add before anything is saved.',
    },
    chooseFile: 'Choose a file',
    chooseAnother: 'Choose another file',
    working: percent => `Working… ${percent}%`,
    notImported: 'Nothing was imported',
    save: (added, filled) =>
      added ? `Import ${devices(added)}` : `Fill in ${records(filled)}`,
    saved: (added, filled) =>
      joinCounts([
        (added || !filled) && `${devices(added)} imported`,
        filled && `${records(filled)} filled in`,
      ]),
    sheet: 'Sheet',
    sheetHint: 'This workbook has several. Import one at a time.',
    hiddenSheet: name => `${name} (hidden)`,
    unknownWords: {
      title: 'What do these words mean?',
      hint: 'Each answer holds for every row that has the word.',
      type: word => `The type “${word}”`,
      result: word => `The result “${word}”`,
      results: {
        pass: 'Pass',
        fail: 'Fail',
        removed: 'Device removed',
        none: 'No result',
      },
    },
    answers: {
      dateOrder: {
        title: 'Dates',
        options: [
          {value: 'dmy', label: 'Day first'},
          {value: 'mdy', label: 'Month first'},
        ],
        examples: {
          dmy: '3/4/2027 is read as 3 April.',
          mdy: '3/4/2027 is read as March 4.',
        },
      },
      shortDates: {
        title: 'Short dates',
        options: [
          {value: 'year', label: 'A year'},
          {value: 'day', label: 'A day'},
        ],
        examples: {
          year: 'Jun-30 ends in a year, and is read as the start of June 2030.',
          day: 'Jun-30 ends in a day, and is not used. Add its year in the file.',
        },
      },
      sizeUnit: {
        title: 'Sizes',
        options: [
          {value: 'mm', label: 'mm'},
          {value: 'inch', label: 'Inches'},
        ],
        examples: {
          mm: 'A plain 10 is read as 10 mm.',
          inch: 'A plain 10 is read as 10 inches.',
        },
      },
    },
    withoutDue: count => `${devices(count)} will have no due date`,
    withoutDueHint: 'A device gets no reminder until it has one.',
    dueColumn: 'Due dates are in',
    unused: count => `${counted(count, 'column')} not used`,
    unusedHint:
      'Tick one to keep it in each device’s notes, or match it under Columns.',
    example: text => `Such as “${text}”`,
    summary: 'This will add',
    nothingNew: 'Nothing new in this file',
    newRecords: {
      device: 'Devices',
      site: 'Sites',
      customer: 'Customers',
      authority: 'Water authorities',
    },
    failed: 'Of these, needing a retest',
    archived: 'Of these, removed and archived',
    alreadyThere: 'Devices already here',
    filled: 'Records with blanks to fill in',
    repeatedRows: 'Extra rows for the same devices',
    undoHint:
      'Nothing that you have is overwritten, except by a later test. You can undo the import from Settings → Import devices.',
    problems: {
      title: count => `${counted(count, 'row')} left out`,
      hint: 'Correct the file and import it again: nothing is added twice.',
    },
    warnings: {
      title: count => `${counted(count, 'row')} to check`,
      hint: 'These are imported. A cell that cannot be read goes into the device’s notes.',
    },
    sharedSerials: {
      title: count => counted(count, 'repeated serial'),
      hint: 'Each of these is imported as a device of its own. If two are really one, merge them afterward.',
    },
    needsRetest: 'Needs a retest',
    samples: 'The first devices',
    lastTest: day => `Last test ${day}`,
    row: row => `Row ${grouped(row)}`,
    columns: 'Columns',
    columnsSummary: count => `${grouped(count)} matched. Check or change them.`,
    lastImport: {
      title: 'Last import',
      file: 'File',
      date: 'Date',
      added: 'Devices added',
      filled: 'Records filled in',
    },
    undo: {
      button: 'Undo this import',
      busy: 'Undoing…',
      question: {
        title: 'Undo this import?',
        body: 'Everything that it added or filled in is removed. Anything that you have edited, tested, called or booked since then stays.',
        action: 'Undo import',
      },
      done: ({removed, kept}) =>
        joinCounts([
          'Import undone',
          removed && `${devices(removed)} removed`,
          kept && `${grouped(kept)} kept`,
        ]),
    },
    exports: {devices: 'Export devices', reports: 'Export reports'},
    exporting: 'Exporting…',
  },
};
