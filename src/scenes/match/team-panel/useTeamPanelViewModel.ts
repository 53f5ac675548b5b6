import {useMemo} from 'react';

import type {GestureHandlers} from 'components/GestureSurface/useSurfaceGesture';
import {useAppDispatch, useMatchSelector} from 'data/redux/hooks';
import {recordGoal, removeLastGoal} from 'data/redux/thunks/records';
import {useTranslation} from 'i18n';
import type {Side} from 'rules/types';
import type {AccessibilityAction} from 'touch/accessibilityActions';

import type {MatchCommands} from '../useMatchViewModel';

interface TeamPanelViewModel {
  isSetup: boolean;
  handlers: GestureHandlers;
  actions: AccessibilityAction[];
}

export function useTeamPanelViewModel(
  side: Side,
  commands: MatchCommands,
): TeamPanelViewModel {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const isSetup = useMatchSelector(match => match.status === 'setup');

  const handlers = useMemo(
    () => ({
      tap: () =>
        isSetup
          ? commands.openSheet(`${side}Color`)
          : dispatch(recordGoal(side)),
      longPress: () =>
        isSetup ? commands.openSheet('toss') : commands.openDialog('reset'),
      swipeUp: () => commands.openRegistration(side),
      swipeDown: () => dispatch(removeLastGoal(side)),
    }),
    [side, isSetup, commands, dispatch],
  );

  return {
    isSetup,
    handlers,
    actions: [
      {
        name: 'activate',
        label: t(isSetup ? 'match.chooseColor' : 'match.addGoal'),
        run: handlers.tap,
      },
      {
        name: 'removeGoal',
        label: t('match.removeGoal'),
        run: handlers.swipeDown,
      },
      {name: 'punish', label: t('punishment.register'), run: handlers.swipeUp},
      {name: 'openLog', label: t('log.title'), run: commands.openLog},
      {
        name: 'longpress',
        label: t(isSetup ? 'match.tossTitle' : 'menu.reset'),
        run: handlers.longPress,
      },
    ],
  };
}
