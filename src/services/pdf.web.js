/** The service worker keeps this chunk too, so it loads with no network. */
export const loadPdf = () => import('domain/print/pdf/index');
