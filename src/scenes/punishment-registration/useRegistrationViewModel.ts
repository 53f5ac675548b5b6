import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';

import {useAppDispatch, useAppStore, useMatchSelector} from 'data/redux/hooks';
import {selectSettings} from 'data/redux/selectors';
import {reverseAutomaticStop} from 'data/redux/thunks/clock';
import {recordPunishment} from 'data/redux/thunks/records';
import {useTranslation} from 'i18n';
import {
  getPlayerCounts,
  getPunishedPlayers,
  type PunishedPlayer,
  type PunishmentCounts,
} from 'rules/punishments';
import {getRuleAdvice} from 'rules/ruleAdvice';
import type {PunishmentType, Side, Team} from 'rules/types';

import {usePlayerEntry, type PlayerEntryCommands} from './usePlayerEntry';

interface RegistrationViewModel {
  team: Team;
  player: number;
  entryCommands: PlayerEntryCommands;
  punishedPlayers: PunishedPlayer[];
  counts: PunishmentCounts;
  adviceText: string | null;
  savePunishment(type: PunishmentType): void;
  cancelRegistration(): void;
}

export function useRegistrationViewModel(side: Side): RegistrationViewModel {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useNavigation();
  const {t} = useTranslation();
  const team = useMatchSelector(match => match.teams[side]);
  const punishments = useMatchSelector(match => match.punishments);
  const {player, entryCommands} = usePlayerEntry(
    selectSettings(store.getState()).lastPlayerBySide[side],
  );
  const punishedPlayers = useMemo(
    () => getPunishedPlayers(punishments, side),
    [punishments, side],
  );
  const advice = getRuleAdvice(punishments, {side, player});

  // Covers Cancel, Back and Android Back. After a save there is no stop left to reverse.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(reverseAutomaticStop()),
      ),
    [navigation, dispatch],
  );

  return {
    team,
    player,
    entryCommands,
    punishedPlayers,
    counts: getPlayerCounts(punishments, {side, player}),
    adviceText: advice && t(`punishment.advice.${advice}`, {player}),
    savePunishment(type) {
      // The screen stays tappable while it animates out.
      if (navigation.isFocused()) {
        dispatch(recordPunishment({side, player}, type));
        navigation.goBack();
      }
    },
    cancelRegistration: () => navigation.goBack(),
  };
}
