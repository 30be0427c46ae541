import strings from 'localization/strings';

let screens;

/** Sign-in shows without these. The service worker keeps them too, so they load with no network. */
export async function loadScreens() {
  screens = await import('components/index').catch(cause => {
    throw new Error(strings.appNotLoaded, {cause});
  });
}

export const getScreens = () => screens;
