import type { NavigatorScreenParams } from '@react-navigation/native';

import type { signedOutScreens } from '../features/auth/routes';
import type { FORMS, SCREENS, TAB_SCREENS } from './screens';

/** A screen declares its parameters in its props, as `StaticScreenProps<Params>`. */
type ParamsOf<Screens> = {
  [Name in keyof Screens]: Screens[Name] extends () => (props: infer Props) => unknown
    ? Props extends { route: { params: infer Params } }
      ? Params
      : undefined
    : undefined;
};

export type TabParams = ParamsOf<typeof TAB_SCREENS>;
export type TabName = keyof TabParams;

export type RouteParams = ParamsOf<typeof SCREENS & typeof FORMS & typeof signedOutScreens> & {
  Tabs: NavigatorScreenParams<Record<`${TabName}Tab`, NavigatorScreenParams<TabParams>>> | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
