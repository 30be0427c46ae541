// Every string that the app shows. The trade's terms and the report's words
// are in domain/wording.js, because the server prints them too.
export {default} from './en';
