import {CommonActions} from '@react-navigation/native';

/** An action that closes every screen that was opened for a record, however deep in the stack. */
export const closeScreensFor = id => state => {
  const routes = state.routes.filter(
    ({params = {}}) => !Object.values(params).includes(id),
  );
  return CommonActions.reset({...state, routes, index: routes.length - 1});
};
