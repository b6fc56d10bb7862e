import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import type { ScreenDefinition } from '../api';
import { TABS_ROUTE } from '../api/navigation';
import { backendUrl } from '../platform/backend';
import { SCREENS } from './screens';

function pathsOf(screens: ScreenDefinition[]): Record<string, object> {
  const paths = screens.map(({ name, path, numbers = [] }) => [
    name,
    { path, parse: Object.fromEntries(numbers.map((key) => [key, Number])) },
  ]);
  return Object.fromEntries(paths);
}

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [backendUrl],
  config: {
    // A page opened by its address still has somewhere to go back to.
    initialRouteName: TABS_ROUTE,
    screens: {
      [TABS_ROUTE]: { screens: pathsOf(SCREENS.filter(({ tab }) => tab)) } as never,
      ...pathsOf(SCREENS.filter(({ tab }) => !tab)),
    },
  },
};
