import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import type {Team} from 'rules/types';
import {teamColors} from 'theme/colors';
import {fonts} from 'theme/fonts';
import {MAX_FIXED_LAYOUT_FONT_SCALE} from 'theme/metrics';

const MAX_SINGLE_LINE_LENGTH = 12;
const TWO_LINE_SCALE = 0.75;

/** A short name shrinks to fit; a long one also wraps. */
export function countNameLines({name}: Pick<Team, 'name'>): number {
  return name.length > MAX_SINGLE_LINE_LENGTH ? 2 : 1;
}

interface Props {
  team: Omit<Team, 'goals'>;
  size: number;
}

/** The name in capitals, for a surface in the team's colour. */
export function TeamName({team, size}: Props): ReactElement {
  const {t} = useTranslation();
  const lineCount = countNameLines(team);
  return (
    <Text
      variant="label"
      size={lineCount === 1 ? size : size * TWO_LINE_SCALE}
      numberOfLines={lineCount}
      maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
      isCentered
      color={teamColors[team.colorId].text}
      isFitted
      style={{
        fontFamily: fonts.black,
        letterSpacing: size / 20,
        maxHeight: '100%',
      }}>
      {getTeamName(t, team)}
    </Text>
  );
}
