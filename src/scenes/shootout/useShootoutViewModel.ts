import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useAppDispatch} from 'data/redux/hooks';
import {matchActions} from 'data/redux/slices/match';
import {recordThrow, withdrawLastThrow} from 'data/redux/thunks/shootout';
import {useTranslation} from 'i18n';
import {formatScore, getTeamName} from 'i18n/matchText';
import {
  getIneligiblePlayers,
  getNextThrowSide,
  getShootoutScore,
  getShootoutWinner,
  THROWS_PER_ROUND,
} from 'rules/shootout';
import {countBySide, getOtherSide} from 'rules/sides';
import {
  SIDES,
  type Match,
  type Shootout,
  type Side,
  type Team,
} from 'rules/types';

interface ShootoutViewModel {
  /** The team of the next throw, or the winner. */
  featuredTeam: Team;
  headline: string;
  isDecided: boolean;
  ineligibleText: string | null;
  undoLabel: string;
  saveThrow(isGoal: boolean): void;
  undoThrow(): void;
  switchTeam(): void;
  openRegistration(side: Side): void;
  openSummary(): void;
}

export function useShootoutViewModel(
  match: Match,
  shootout: Shootout,
): ShootoutViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {t} = useTranslation();

  const winner = getShootoutWinner(shootout);
  const nextSide = getNextThrowSide(shootout);
  const featuredTeam = match.teams[winner ?? nextSide];
  const score = formatScore(getShootoutScore(shootout));
  const headline = winner
    ? t('shootout.winner', {score})
    : t('shootout.nextThrow', {
        number: (countBySide(shootout.throws)[nextSide] % THROWS_PER_ROUND) + 1,
        total: THROWS_PER_ROUND,
      });
  const ineligibleNames = SIDES.flatMap(side => {
    const players = getIneligiblePlayers(match, side);
    return players.length > 0
      ? `${getTeamName(t, match.teams[side])} ${players.join(', ')}`
      : [];
  });

  const announcement = `${score}. ${headline}: ${getTeamName(t, featuredTeam)}`;
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(announcement),
    [announcement],
  );

  return {
    featuredTeam,
    headline,
    isDecided: winner !== null,
    ineligibleText:
      ineligibleNames.length > 0
        ? t('shootout.ineligible', {players: ineligibleNames.join(' · ')})
        : null,
    undoLabel: t(
      shootout.throws.length > 0 ? 'shootout.undoThrow' : 'shootout.undoStart',
    ),
    saveThrow: isGoal => dispatch(recordThrow(isGoal)),
    undoThrow: () => dispatch(withdrawLastThrow()),
    switchTeam: () =>
      dispatch(matchActions.nextThrowSideOverridden(getOtherSide(nextSide))),
    openRegistration: side =>
      navigation.navigate('PunishmentRegistration', {side}),
    openSummary: () => navigation.dispatch(StackActions.replace('Summary')),
  };
}
