import {DEFAULT_LOCALE, US_LOCALE} from 'domain/index';
import {NativeModules} from 'react-native';

/**
 * By the system's region, whatever its language. Hermes has no Intl.Locale to
 * parse the tag, and I18nManager knows the locale on Android only.
 */
export function readPhoneLocale() {
  const {locale} = Intl.DateTimeFormat().resolvedOptions();
  // iOS writes a region that is not its language's as "en_US@rg=auzzzz", and Hermes drops that part.
  const {settings} = NativeModules.SettingsManager?.getConstants() ?? {};
  const region = /\brg=(\w\w)/.exec(settings?.AppleLocale)?.[1].toUpperCase();
  return (region ?? locale).split('-').includes('US')
    ? US_LOCALE
    : DEFAULT_LOCALE;
}
