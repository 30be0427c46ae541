// A browser has no keychain. The server's content policy allows no script but
// our own, and only this origin can read its storage.

export const readSecret = async name => JSON.parse(localStorage.getItem(name));

export const writeSecret = async (name, value) =>
  localStorage.setItem(name, JSON.stringify(value));

export const removeSecret = async name => localStorage.removeItem(name);
