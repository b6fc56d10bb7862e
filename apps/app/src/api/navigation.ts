import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useRoute,
  type ParamListBase,
} from '@react-navigation/native';
import type { ComponentType } from 'react';

/** Each screen's parameters. A feature's `screens.ts` adds its own, so that any feature can open any screen. */
export interface ScreenParams {
  Home: undefined;
  Profile: undefined;
  Settings: undefined;
  Anime: { animeId: number };
  Member: { id: string };
}

export type ScreenName = keyof ScreenParams;

/** The five tabs. */
export type TabName = 'home' | 'explore' | 'list' | 'community' | 'profile';

export interface ScreenDefinition {
  name: ScreenName;
  /** In Portuguese, with `:name` for parameters. The others go in the query. */
  path: string;
  title: string;
  /** Parameters that an address gives as text and the screen wants as numbers. */
  numbers?: string[];
  /** Anybody else is asked to sign in, or told that the page is for staff. */
  access?: 'member' | 'staff';
  /** Puts the screen in a tab instead of the stack. Screens that share a tab get a title and a strip, in `order`. */
  tab?: TabName;
  order?: number;
  load(): Promise<ComponentType>;
}

type Destination<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [name: Name, params?: ScreenParams[Name]]
  : [name: Name, params: ScreenParams[Name]];

export const TABS_ROUTE = 'Tabs';
export const navigationRef = createNavigationContainerRef<ParamListBase>();

function isStacked(name: string): boolean {
  return !!navigationRef.getRootState()?.routeNames.includes(name);
}

export function navigate<Name extends ScreenName>(...[name, params]: Destination<Name>): void {
  navigationRef.dispatch(
    isStacked(name)
      ? StackActions.push(name, params)
      : CommonActions.navigate(TABS_ROUTE, { screen: name, params }, { pop: true }),
  );
}

/** Like `navigate`, but going back skips the present screen. */
export function replaceScreen<Name extends ScreenName>(...destination: Destination<Name>): void {
  const [name, params] = destination;
  if (isStacked(name)) navigationRef.dispatch(StackActions.replace(name, params));
  else navigate<Name>(...destination);
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else navigate('Home');
}

export function useParams<Name extends ScreenName>(): NonNullable<ScreenParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<ScreenParams[Name]>;
}
