import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import type {Team} from 'rules/types';
import {teamColors} from 'theme/colors';
import {fonts} from 'theme/fonts';

interface Props {
  team: Team;
  size: number;
}

/** The name in capitals, for a surface in the team's colour. */
export function TeamName({team, size}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Text
      variant="label"
      size={size}
      color={teamColors[team.colorId].text}
      isFitted
      style={{fontFamily: fonts.black, letterSpacing: size / 20}}>
      {getTeamName(t, team)}
    </Text>
  );
}
