import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {SurfaceFace} from 'components/GestureSurface/SurfaceFace';
import {useMatchSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import type {Side} from 'rules/types';
import type {AccessibilityAction} from 'touch/accessibilityActions';

interface Props {
  side: Side;
  hasBall: boolean;
  actions: readonly AccessibilityAction[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Reads the goal count itself, so that a goal renders neither the gesture nor `children`. */
export function TeamFace({side, hasBall, ...faceProps}: Props): ReactElement {
  const {t} = useTranslation();
  const team = useMatchSelector(match => match.teams[side]);
  const labelParts = [getTeamName(t, team), t(`color.${team.colorId}`)];
  if (hasBall) {
    labelParts.push(t('match.throwOff'));
  }
  return (
    <SurfaceFace
      testID={`team-panel-${side}`}
      label={labelParts.join(', ')}
      valueText={t('match.goalCount', {goals: team.goals})}
      {...faceProps}
    />
  );
}
