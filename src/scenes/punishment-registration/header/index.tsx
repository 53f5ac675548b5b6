import {memo, type ReactElement} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';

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
import {radii, sizes, spacing} from 'theme/metrics';
import {useScreenMetrics} from 'theme/useScreenMetrics';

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

const styles = StyleSheet.create({
  header: {
    alignSelf: 'stretch',
    alignItems: 'center',
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  titles: {flex: 1, paddingLeft: spacing.xs},
  subtitle: {marginTop: -spacing.xs},
  clock: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.clockPanel,
  },
});
