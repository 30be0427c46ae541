import {version} from '../../package.json';
import {newId} from './ids';

export const serverAddress = () => window.location.origin;

export async function installationId() {
  const id = localStorage.getItem('installation') ?? newId();
  localStorage.setItem('installation', id);
  return id;
}

export const appVersion = () => version;

/** An upgrade removes the files of the version that an open page has yet to load. */
export const reloadApp = () => window.location.reload();

/** Has the browser ask before the page closes or gives way to another tab, until the returned function is called. */
export function askBeforeClosing() {
  const ask = event => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
