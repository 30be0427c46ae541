import {localize} from 'domain/index';
import en from './en';
import enUS from './enUS';

// Every string that the app shows. The trade's terms and the report's words
// are in domain/wording/, because the server prints them too.
export default localize(en, enUS);
