import {memo, type ReactElement} from 'react';
import {StatusBar, View} from 'react-native';

import {BackButton} from 'components/BackButton';
import {ClockReadout} from 'components/ClockReadout';
import {PauseIcon, PlayIcon} from 'components/icons';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppDispatch, useMatchSelector} from 'data/redux/hooks';
import {toggleMatchClock} from 'data/redux/thunks/clock';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import {getClockPhase} from 'rules/clock';
import type {Team} from 'rules/types';
import {clockColors, colors, teamColors} from 'theme/colors';
import {sizes} from 'theme/metrics';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {styles} from './styles';

export const RegistrationHeader = memo(function RegistrationHeader({
  team,
}: {
  team: Team;
}): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const phase = useMatchSelector(getClockPhase);
  const {isCompact, paddingTop, contentWidth, gap, touchTarget} =
    useScreenMetrics();
  const {fill, text} = teamColors[team.colorId];
  const isRunning = phase === 'running';
  const ToggleIcon = isRunning ? PauseIcon : PlayIcon;

  return (
    <View
      testID="registration-header"
      style={[
        styles.header,
        {paddingTop, paddingBottom: gap + 2, backgroundColor: fill},
      ]}>
      <StatusBar
        barStyle={text === colors.text ? 'light-content' : 'dark-content'}
      />
      <View style={[styles.row, {width: contentWidth, gap}]}>
        <BackButton isOnTeamColor />
        <View accessible role="heading" style={styles.titles}>
          <Text
            variant="title"
            size={isCompact ? 19 : 23}
            color={text}
            isFitted>
            {getTeamName(t, team)}
          </Text>
          <Text variant="caption" color={text} isFitted style={styles.subtitle}>
            {t('punishment.register')}
          </Text>
        </View>
        <Touchable
          testID="header-clock-button"
          label={`${t('clock.label')}: ${t(isRunning ? 'clock.stop' : 'clock.start')}`}
          onPress={() => dispatch(toggleMatchClock())}
          style={[
            styles.clock,
            {height: touchTarget, paddingHorizontal: gap + 4, gap},
          ]}>
          <ToggleIcon
            size={sizes.smallIcon + 2}
            color={clockColors[phase]}
            fill={clockColors[phase]}
          />
          <ClockReadout size={isCompact ? 19 : 23} />
        </Touchable>
      </View>
    </View>
  );
});
