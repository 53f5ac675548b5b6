import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useAppStore} from 'data/redux/hooks';
import {selectMatch} from 'data/redux/selectors';
import {getShootoutWinner} from 'rules/shootout';
import type {Match} from 'rules/types';
import {colors} from 'theme/colors';
import {MOTION_MS} from 'theme/metrics';

import {AboutScene} from './about';
import {EventEditorScene} from './event-editor';
import {GesturesScene} from './gestures';
import {HistoryScene} from './history';
import {LicensesScene} from './licenses';
import {MatchScene} from './match';
import {MatchFormatScene} from './match-format';
import {PastMatchScene} from './past-match';
import {PunishmentLogScene} from './punishment-log';
import {PunishmentRegistrationScene} from './punishment-registration';
import type {RouteParams} from './routes';
import {SettingsScene} from './settings';
import {ShootoutScene} from './shootout';
import {SummaryScene} from './summary';
import {TimelineScene} from './timeline';

const Stack = createNativeStackNavigator<RouteParams>();

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};
/** On iOS 26 the back swipe covers the whole screen and would take these screens' own touches. */
const WITHOUT_BACK_GESTURE = {gestureEnabled: false};

/** A restart during an undecided shoot-out returns to it. */
function getInitialState({shootout}: Match): InitialState | undefined {
  return shootout && getShootoutWinner(shootout) === null
    ? {routes: [{name: 'Match'}, {name: 'Shootout'}]}
    : undefined;
}

export function Navigator(): ReactElement {
  const store = useAppStore();
  const [initialState] = useState(() =>
    getInitialState(selectMatch(store.getState())),
  );
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={THEME} initialState={initialState}>
      <BottomSheetModalProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'fade',
            animationDuration: MOTION_MS,
          }}>
          <Stack.Screen name="Match" component={MatchScene} />
          <Stack.Screen
            name="PunishmentRegistration"
            component={PunishmentRegistrationScene}
            options={WITHOUT_BACK_GESTURE}
          />
          <Stack.Screen
            name="PunishmentLog"
            component={PunishmentLogScene}
            options={WITHOUT_BACK_GESTURE}
          />
          <Stack.Screen name="Timeline" component={TimelineScene} />
          <Stack.Screen name="EventEditor" component={EventEditorScene} />
          <Stack.Screen name="MatchFormat" component={MatchFormatScene} />
          <Stack.Screen
            name="Shootout"
            component={ShootoutScene}
            options={WITHOUT_BACK_GESTURE}
          />
          <Stack.Screen name="Summary" component={SummaryScene} />
          <Stack.Screen name="History" component={HistoryScene} />
          <Stack.Screen name="PastMatch" component={PastMatchScene} />
          <Stack.Screen name="Settings" component={SettingsScene} />
          <Stack.Screen name="Gestures" component={GesturesScene} />
          <Stack.Screen name="About" component={AboutScene} />
          <Stack.Screen name="Licenses" component={LicensesScene} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
