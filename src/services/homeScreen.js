/** Only a browser's app has yet to be installed. */
export const readInstallOffer = async () => null;
