import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Match, MatchEvent, Side} from 'rules/types';

export type RouteParams = {
  Match: undefined;
  PunishmentRegistration: {side: Side};
  PunishmentLog: undefined;
  Timeline: undefined;
  /** A null event adds a missed one. */
  EventEditor: {event: MatchEvent | null};
  MatchFormat: undefined;
  Shootout: undefined;
  Summary: undefined;
  History: undefined;
  PastMatch: {historyKey: string; match: Match};
  Settings: undefined;
  Gestures: undefined;
  About: undefined;
  Licenses: undefined;
};

export type SceneProps<RouteName extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, RouteName>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RouteParams {}
  }
}
