import {PRODUCT} from '../wording.js';

export const digestWords = {
  subject: summary => `${PRODUCT}: ${summary}`,
  headings: {overdue: 'OVERDUE', today: 'DUE TODAY', coming: 'COMING UP'},
  more: count => `And ${count} more. The app lists them all.`,
  footer: 'To stop these emails, turn them off in the app’s Settings.',
};
