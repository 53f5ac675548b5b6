import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Screen} from 'components/Screen';
import {SwipeArea} from 'components/SwipeArea';
import {MaxFontScaleContext} from 'components/Text';
import {MAX_FIXED_LAYOUT_FONT_SCALE} from 'theme/metrics';

import {BottomBar} from './bottom-bar';
import {ClockPanel} from './clock-panel';
import {MatchDialogs} from './dialogs';
import {GestureHint} from './gesture-hint';
import {GoalTimes} from './goal-times';
import {SetupControls} from './setup-controls';
import {MatchSheet} from './sheets';
import {styles} from './styles';
import {TeamControls} from './team-controls';
import {TeamPanel} from './team-panel';
import {TopBar} from './top-bar';
import {useMatchLayout} from './useMatchLayout';
import {useMatchViewModel} from './useMatchViewModel';

export function MatchScene(): ReactElement {
  const {
    sides,
    isSetup,
    hasHint,
    isTouchLocked,
    sheetName,
    dialogName,
    commands,
  } = useMatchViewModel();
  const layout = useMatchLayout(hasHint);
  const {gap} = layout;
  const partProps = {layout, commands};

  return (
    <>
      <MaxFontScaleContext value={MAX_FIXED_LAYOUT_FONT_SCALE}>
        <SwipeArea
          testID="match-view"
          direction="swipeLeft"
          onSwipe={commands.openLog}
          isEnabled={!isTouchLocked}>
          <Screen>
            <View aria-hidden={sheetName !== null} style={{gap}}>
              <TopBar {...partProps} />
              <ClockPanel {...partProps} />
              <View>
                <View style={[styles.row, {gap}]}>
                  {sides.map(side => (
                    <TeamPanel key={side} side={side} {...partProps} />
                  ))}
                </View>
                <View
                  style={[styles.row, {gap, height: layout.goalTimesHeight}]}>
                  {sides.map(side => (
                    <GoalTimes
                      key={side}
                      side={side}
                      isCompact={layout.isCompact}
                    />
                  ))}
                </View>
                <View style={{gap}}>
                  {hasHint && <GestureHint height={layout.topBarHeight} />}
                  <View
                    style={[
                      styles.row,
                      {gap, height: layout.teamControlsHeight},
                    ]}>
                    {isSetup ? (
                      <SetupControls {...partProps} />
                    ) : (
                      sides.map(side => (
                        <TeamControls
                          key={side}
                          side={side}
                          commands={commands}
                        />
                      ))
                    )}
                  </View>
                </View>
              </View>
              <BottomBar {...partProps} />
            </View>
          </Screen>
        </SwipeArea>
      </MaxFontScaleContext>
      <MatchSheet name={sheetName} commands={commands} />
      <MatchDialogs name={dialogName} commands={commands} />
    </>
  );
}
