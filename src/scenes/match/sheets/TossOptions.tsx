import type {ReactElement} from 'react';

import {BanIcon} from 'components/icons';
import {OptionList} from 'components/OptionList';
import {TeamSwatch} from 'components/TeamSwatch';
import {useAppDispatch, useMatchSelector} from 'data/redux/hooks';
import {matchActions} from 'data/redux/slices/match';
import {useTranslation} from 'i18n';
import {getStartingTeamName} from 'i18n/matchText';
import {getCurrentToss} from 'rules/periods';
import {STARTING_TEAMS} from 'rules/types';
import {colors} from 'theme/colors';

const ICON_SIZE = 26;

export function TossOptions({onChosen}: {onChosen(): void}): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const teams = useMatchSelector(match => match.teams);
  const toss = useMatchSelector(getCurrentToss);

  return (
    <OptionList
      testIDPrefix="starting-team-option"
      options={STARTING_TEAMS.map(value => ({
        value,
        label: getStartingTeamName(t, teams, value),
        icon:
          value === 'none' ? (
            <BanIcon size={ICON_SIZE} color={colors.textSecondary} />
          ) : (
            <TeamSwatch colorId={teams[value].colorId} size={ICON_SIZE} />
          ),
      }))}
      selectedValue={toss}
      onSelect={value => {
        dispatch(matchActions.tossChosen(value));
        onChosen();
      }}
    />
  );
}
