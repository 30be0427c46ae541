/** Only a browser can have the app open twice. */
export const takeOverFromOtherTab = undefined;
