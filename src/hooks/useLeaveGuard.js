import {useNavigation, usePreventRemove} from '@react-navigation/native';
import strings from 'localization/strings';
import {useEffect, useRef} from 'react';
import {askBeforeClosing} from 'services/installation';
import {confirm} from 'services/prompts';

/**
 * Asks before a screen with unsaved input is left. While it is `saving`, the
 * screen stays, for the save leaves it or says why not. Returns a function that
 * leaves without asking, for use after a save.
 */
export function useLeaveGuard(unsaved, saving = false) {
  const navigation = useNavigation();
  const allowed = useRef(false);

  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({data}) => {
    if (allowed.current || (!saving && (await confirm(strings.leave)))) {
      navigation.dispatch(data.action);
    }
  });

  return leave => {
    allowed.current = true;
    leave();
  };
}
