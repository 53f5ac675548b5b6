import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectMatch} from 'data/redux/selectors';
import {matchActions} from 'data/redux/slices/match';
import {getPeriodCountRange, type NumberRange} from 'rules/matchFormat';
import {mapSides} from 'rules/sides';
import type {BySide, MatchFormat, Side, Team} from 'rules/types';

interface MatchFormatViewModel {
  teams: BySide<Team>;
  teamNames: BySide<string>;
  format: MatchFormat;
  periodCountRange: NumberRange;
  isLive: boolean;
  changeTeamName(side: Side, name: string): void;
  changeFormat(changes: Partial<MatchFormat>): void;
}

/** Edits apply together on leaving, so that a value on the way cannot end the period. */
export function useMatchFormatViewModel(): MatchFormatViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const match = useAppSelector(selectMatch);
  const [savedNames] = useState(() => mapSides(side => match.teams[side].name));
  const [teamNames, setTeamNames] = useState(savedNames);
  const [format, setFormat] = useState(match.matchFormat);
  const hasChanges =
    !shallowEqual(teamNames, savedNames) ||
    !shallowEqual(format, match.matchFormat);

  useEffect(() => {
    if (!hasChanges) {
      return undefined;
    }
    return navigation.addListener('beforeRemove', () =>
      dispatch(matchActions.detailsChanged({matchFormat: format, teamNames})),
    );
  }, [navigation, dispatch, hasChanges, format, teamNames]);

  return {
    teams: match.teams,
    teamNames,
    format,
    periodCountRange: getPeriodCountRange(match),
    isLive: match.status === 'live',
    changeTeamName: (side, name) =>
      setTeamNames(current => ({...current, [side]: name})),
    changeFormat: changes => setFormat(current => ({...current, ...changes})),
  };
}
