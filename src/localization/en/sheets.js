import {counted, grouped} from './numbers';

export default {
  sheets: {
    title: 'Spreadsheets',
    importTitle: 'Import devices',
    fromHome: 'Import a spreadsheet',
    intro: {
      title: 'Bring your list as it is',
      text: 'A CSV or Excel file with one device a row, and columns for customer, serial number and type. You see what it will add before anything is saved.',
    },
    chooseFile: 'Choose a file',
    chooseAnother: 'Choose another file',
    working: percent => `Working… ${percent}%`,
    notImported: 'Nothing was imported',
    importCount: count => `Import ${counted(count, 'device')}`,
    imported: count => `${counted(count, 'device')} imported`,
    sheet: 'Sheet',
    sheetHint: 'This workbook has several. Import one at a time.',
    answers: {
      dateOrder: {
        title: 'Dates',
        options: [
          {value: 'dmy', label: 'Day first'},
          {value: 'mdy', label: 'Month first'},
        ],
      },
      sizeUnit: {
        title: 'Sizes',
        options: [
          {value: 'mm', label: 'mm'},
          {value: 'inch', label: 'Inches'},
        ],
      },
    },
    matchBelow: 'Choose it under Columns.',
    summary: 'This will add',
    newRecords: {
      device: 'Devices',
      site: 'Sites',
      customer: 'Customers',
      authority: 'Water authorities',
    },
    alreadyThere: 'Devices already here',
    skipped: 'Rows with a problem',
    skippedHint:
      'These are skipped. Correct them and import the file again: nothing is added twice.',
    samples: 'The first devices',
    row: row => `Row ${grouped(row)}`,
    showMore: 'Show more',
    columns: 'Columns',
    column: number => `Column ${number}`,
    change: 'Change',
    unused: 'Not imported',
    exports: {devices: 'Export devices', reports: 'Export reports'},
    exporting: 'Exporting…',
  },
};
