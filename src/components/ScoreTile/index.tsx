import type {ReactElement} from 'react';
import {View} from 'react-native';

import {DisplayNumber} from 'components/DisplayNumber';
import {TeamName} from 'components/TeamName';
import type {Team} from 'rules/types';
import {teamColors} from 'theme/colors';
import {spacing} from 'theme/metrics';

import {styles} from './styles';

interface Props {
  team: Team;
  score: number;
  width: number;
  scoreSize: number;
  /** Shows the team's name above the score, at this font size. */
  nameSize?: number;
  scoreTestID?: string;
}

export function ScoreTile({
  team,
  score,
  width,
  scoreSize,
  nameSize,
  scoreTestID,
}: Props): ReactElement {
  const {fill, text} = teamColors[team.colorId];
  return (
    <View accessible style={[styles.tile, {width, backgroundColor: fill}]}>
      {nameSize !== undefined && <TeamName team={team} size={nameSize} />}
      <View style={[styles.score, {height: scoreSize}]}>
        <DisplayNumber
          testID={scoreTestID}
          text={String(score)}
          color={text}
          maxSize={scoreSize}
          maxWidth={width - spacing.lg}
        />
      </View>
    </View>
  );
}
