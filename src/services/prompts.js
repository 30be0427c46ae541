import strings from 'localization/strings';
import Toast from 'react-native-toast-message';

const dismiss = ({answer}) => answer();

let host = dismiss;

/** The one dialog of the app registers itself here. */
export function hostPrompts(show) {
  host = show;
  return () => {
    host = dismiss;
  };
}

/**
 * Shows `{title, body, points, choices}` and resolves with the chosen `value`,
 * or undefined when the dialog is dismissed or gone. The first choice is the main one.
 */
export const ask = prompt => new Promise(answer => host({...prompt, answer}));

export const confirm = ({action, cancel = strings.cancel, ...prompt}) =>
  ask({...prompt, choices: [{label: action, value: true}, {label: cancel}]});

export const tell = (title, body) =>
  ask({title, body, choices: [{label: strings.ok}]});

export const toast = text1 => Toast.show({text1});
