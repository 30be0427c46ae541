import {toDialable} from 'domain/index';
import strings from 'localization/strings';
import {Linking, Platform} from 'react-native';
import {tell} from './prompts';

// iOS takes a text's body after "&" and Android after "?". A browser may be on either.
const BEFORE_BODY = Platform.select({ios: '&', android: '?', default: '?&'});

/**
 * Android's own messaging app decodes a body twice: it ends at "&", loses "+" and
 * fails at "%". Encoding it twice would show the escapes in other apps.
 */
const toTextBody = body =>
  Platform.OS === 'ios'
    ? body
    : body
        .replace(/ ?& ?/g, ` ${strings.ampersand} `)
        .replace(/\+/g, '＋')
        .replace(/%/g, '％');

function toMailUrl(address, {subject, body}) {
  const url = `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
  return body
    ? `${url}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replace(/\n/g, '\r\n'))}`
    : url;
}

const URLS = {
  call: phone => `tel:${toDialable(phone)}`,
  text: (phone, {body}) =>
    `sms:${toDialable(phone)}${BEFORE_BODY}body=${encodeURIComponent(toTextBody(body))}`,
  email: toMailUrl,
};

/**
 * Opens the phone's own app to 'call', 'text' or 'email', with a message of
 * `{subject, body}` ready to send. Resolves with whether it opened.
 */
export async function openContact(way, address, message = {}) {
  try {
    await Linking.openURL(URLS[way](address, message));
    return true;
  } catch (error) {
    await tell(strings.notOpened, error.message);
    return false;
  }
}
