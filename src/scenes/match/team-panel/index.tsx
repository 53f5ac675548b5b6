import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {FadeOut} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';

import {Ball} from 'components/Ball';
import {GestureSurface} from 'components/GestureSurface';
import {PaletteIcon} from 'components/icons';
import {Sheen} from 'components/Sheen';
import {TeamName} from 'components/TeamName';
import {Text} from 'components/Text';
import {useMatchSelector} from 'data/redux/hooks';
import {useTimedValue} from 'data/RuntimeContext';
import {useTranslation} from 'i18n';
import {isBallShown} from 'rules/clock';
import type {Side} from 'rules/types';
import {teamColors} from 'theme/colors';
import {MOTION_MS, sizes, spacing} from 'theme/metrics';

import {ReductionTabs} from '../reduction-tabs';
import type {MatchPartProps} from '../types';
import {Score} from './Score';
import {styles} from './styles';
import {TeamFace} from './TeamFace';
import {useTeamPanelViewModel} from './useTeamPanelViewModel';

/** A lower panel uses smaller parts, so that two countdowns always fit. */
const MIN_REGULAR_PANEL_HEIGHT = 320;
const BALL_EXIT = FadeOut.duration(MOTION_MS);

interface Props extends MatchPartProps {
  side: Side;
}

export const TeamPanel = memo(function TeamPanel({
  side,
  layout,
  commands,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {isSetup, handlers, actions} = useTeamPanelViewModel(side, commands);
  const team = useMatchSelector(
    ({teams}) => ({side, name: teams[side].name, colorId: teams[side].colorId}),
    shallowEqual,
  );
  const hasBall = useTimedValue((match, nowMs) =>
    isBallShown(match, side, nowMs),
  );
  const {fill, text} = teamColors[team.colorId];
  const {panelWidth, panelHeight} = layout;
  const isCompact = panelHeight < MIN_REGULAR_PANEL_HEIGHT;

  const nameHeight = isCompact ? 30 : 44;
  const ballSize = Math.round(panelHeight * 0.11);
  const scoreSize = Math.round(
    Math.min(panelHeight * 0.345, panelWidth * 0.75),
  );
  const scoreHeight = Math.round(scoreSize * (isCompact ? 0.95 : 1.05));
  const footerHeight = panelHeight - nameHeight - ballSize - scoreHeight;

  return (
    <GestureSurface gestureID={`team-panel-${side}`} handlers={handlers}>
      <TeamFace
        side={side}
        hasBall={hasBall}
        actions={actions}
        style={[
          styles.panel,
          {width: panelWidth, height: panelHeight, backgroundColor: fill},
        ]}>
        <Sheen />
        <View style={[styles.centered, styles.name, {height: nameHeight}]}>
          <TeamName team={team} size={isCompact ? 14 : 16} />
        </View>
        <View style={[styles.centered, {height: ballSize}]}>
          {hasBall && (
            <Animated.View testID={`ball-marker-${side}`} exiting={BALL_EXIT}>
              <Ball size={ballSize} />
            </Animated.View>
          )}
        </View>
        <View style={[styles.score, {height: scoreHeight}]}>
          <Score
            side={side}

            color={text}
            maxSize={scoreSize}
            maxWidth={panelWidth - spacing.lg}
          />
        </View>
        {isSetup && (
          <View style={[styles.centered, styles.colorHint]}>
            <View>
              <PaletteIcon size={sizes.smallIcon} color={text} />
            </View>
            <Text size={14} color={text} isFitted>
              {t('match.tapForColor')}
            </Text>
          </View>
        )}
      </TeamFace>
      <ReductionTabs
        side={side}
        isCompact={isCompact}
        maxHeight={footerHeight}
      />
    </GestureSurface>
  );
});
