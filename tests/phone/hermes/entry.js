/* global CALLS, print */
import './newerBuiltIns.js';
import {loadPdf} from '../../../src/services/pdf.js';
import {makeCalls} from './calls.js';

makeCalls(CALLS, loadPdf).then(print, error =>
  print(JSON.stringify({failure: error.stack})),
);
