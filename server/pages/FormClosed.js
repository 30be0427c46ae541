import {Refusal} from '../refusal.js';

/** Shows a message of `pages` in place of a form that is of no more use. */
export class FormClosed extends Refusal {
  constructor(statusCode, page) {
    super(statusCode, page.text);
    this.page = page;
  }
}
