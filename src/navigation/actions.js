import {CommonActions} from '@react-navigation/native';

/** An action that closes every screen that was opened for a record, however deep in the stack, and any of `routeName`. */
export const closeScreensFor = (id, routeName) => state => {
  const routes = state.routes.filter(
    ({name, params = {}}) =>
      name !== routeName && !Object.values(params).includes(id),
  );
  return CommonActions.reset({...state, routes, index: routes.length - 1});
};
