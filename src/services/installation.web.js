import {newId} from './ids';

export const serverAddress = () => window.location.origin;

export async function installationId() {
  const id = localStorage.getItem('installation') ?? newId();
  localStorage.setItem('installation', id);
  return id;
}
