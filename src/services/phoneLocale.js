import {DEFAULT_LOCALE, US_LOCALE} from 'domain/index';

/**
 * By the system's region, whatever its language. Hermes has no Intl.Locale to
 * parse the tag, and I18nManager knows the locale on Android only.
 */
export function readPhoneLocale() {
  const {locale} = Intl.DateTimeFormat().resolvedOptions();
  return locale.split('-').includes('US') ? US_LOCALE : DEFAULT_LOCALE;
}
