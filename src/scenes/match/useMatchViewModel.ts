import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';

import {
  useAppDispatch,
  useAppSelector,
  useMatchSelector,
  useSetting,
} from 'data/redux/hooks';
import {selectDisplayedSides, selectIsTouchLocked} from 'data/redux/selectors';
import {applyAutomaticStop, stopMatchClock} from 'data/redux/thunks/clock';
import {useAndroidBack} from 'hooks/useAndroidBack';
import type {Side} from 'rules/types';

import {useGoalAnnouncements} from './useGoalAnnouncements';

export type MatchSheetName = 'menu' | 'toss' | `${Side}Color`;
export type MatchDialogName = 'nextPeriod' | 'reset' | 'exit';

/** Stable for the life of the scene, so that memoized panels do not render for them. */
export interface MatchCommands {
  openSheet(name: MatchSheetName): void;
  closeSheet(): void;
  openDialog(name: MatchDialogName): void;
  closeDialog(): void;
  openRegistration(side: Side): void;
  openLog(): void;
  openShootout(): void;
  finishMatch(): void;
}

interface MatchViewModel {
  sides: readonly Side[];
  isSetup: boolean;
  hasHint: boolean;
  isTouchLocked: boolean;
  sheetName: MatchSheetName | null;
  dialogName: MatchDialogName | null;
  commands: MatchCommands;
}

export function useMatchViewModel(): MatchViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const sides = useAppSelector(selectDisplayedSides);
  const isSetup = useMatchSelector(match => match.status === 'setup');
  const isHintDismissed = useSetting('gestureHintDismissed');
  const isTouchLocked = useAppSelector(selectIsTouchLocked);
  const [sheetName, setSheetName] = useState<MatchSheetName | null>(null);
  const [dialogName, setDialogName] = useState<MatchDialogName | null>(null);

  const commands = useMemo<MatchCommands>(
    () => ({
      openSheet: setSheetName,
      closeSheet: () => setSheetName(null),
      openDialog: setDialogName,
      closeDialog: () => setDialogName(null),
      openRegistration(side) {
        dispatch(applyAutomaticStop());
        navigation.navigate('PunishmentRegistration', {side});
      },
      openLog: () => navigation.navigate('PunishmentLog'),
      openShootout() {
        dispatch(stopMatchClock());
        navigation.navigate('Shootout');
      },
      finishMatch() {
        dispatch(stopMatchClock());
        navigation.navigate('Summary');
      },
    }),
    [dispatch, navigation],
  );

  useGoalAnnouncements();

  const confirmExit = useCallback(() => {
    if (!isTouchLocked) {
      setDialogName('exit');
    }
  }, [isTouchLocked]);
  useAndroidBack(
    isFocused && !isSetup && sheetName === null && dialogName === null,
    confirmExit,
  );

  return {
    sides,
    isSetup,
    hasHint: isSetup && !isHintDismissed,
    isTouchLocked,
    sheetName,
    dialogName,
    commands,
  };
}
