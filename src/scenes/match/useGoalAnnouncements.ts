import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useRuntime} from 'data/RuntimeContext';
import {useTranslation} from 'i18n';
import {formatScore, getTeamName} from 'i18n/matchText';
import {getScore} from 'rules/goals';
import {SIDES} from 'rules/types';

/** Tells screen readers of each added or removed goal, without rendering anything. */
export function useGoalAnnouncements(): void {
  const {ticker} = useRuntime();
  const {t} = useTranslation();

  useEffect(
    () =>
      ticker.addListener(({match: previousMatch}, {match}) => {
        if (match.id !== previousMatch.id) {
          return;
        }
        for (const side of SIDES) {
          const difference =
            match.teams[side].goals - previousMatch.teams[side].goals;
          if (difference !== 0) {
            AccessibilityInfo.announceForAccessibility(
              t(difference > 0 ? 'match.goalAdded' : 'match.goalRemoved', {
                team: getTeamName(t, match.teams[side]),
                score: formatScore(getScore(match)),
              }),
            );
          }
        }
      }),
    [ticker, t],
  );
}
