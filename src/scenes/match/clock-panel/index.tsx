import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {DisplayNumber} from 'components/DisplayNumber';
import {GestureSurface} from 'components/GestureSurface';
import {SurfaceFace} from 'components/GestureSurface/SurfaceFace';
import {SegmentBar} from 'components/SegmentBar';
import {Sheen} from 'components/Sheen';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsTouchLocked} from 'data/redux/selectors';
import {useClockText} from 'hooks/useClockText';
import {useTranslation} from 'i18n';
import {applyOpacity, clockColors} from 'theme/colors';
import {spacing} from 'theme/metrics';

import {TimeWheel} from '../time-wheel';
import type {MatchPartProps} from '../types';
import {styles} from './styles';
import {useClockPanelViewModel} from './useClockPanelViewModel';
import {useClockStatus} from './useClockStatus';

const STATUS_ROW_HEIGHT = 26;
const SEGMENT_BAR_HEIGHT = 10;

interface DigitsProps {
  color: string;
  maxSize: number;
  maxWidth: number;
}

function ClockDigits(props: DigitsProps): ReactElement {
  return <DisplayNumber testID="clock-text" text={useClockText()} {...props} />;
}

function ClockProgress(): ReactElement {
  const {label, timeText, color, isTimeEmphasized, filledSegmentCount} =
    useClockStatus();
  return (
    <>
      <View
        testID="clock-status"
        style={[styles.statusRow, {height: STATUS_ROW_HEIGHT}]}>
        <Text variant="label" color={color} isFitted>
          {label}
        </Text>
        {isTimeEmphasized ? (
          <Text
            variant="numeral"
            size={19}
            color={color}
            allowFontScaling={false}>
            {timeText}
          </Text>
        ) : (
          <Text variant="label">{timeText}</Text>
        )}
      </View>
      <SegmentBar
        filledCount={filledSegmentCount}
        color={color}
        height={SEGMENT_BAR_HEIGHT}
      />
    </>
  );
}

export const ClockPanel = memo(function ClockPanel({
  layout,
  commands,
}: MatchPartProps): ReactElement {
  const {t} = useTranslation();
  const {phase, valueText, handlers, actions} =
    useClockPanelViewModel(commands);
  const isTouchLocked = useAppSelector(selectIsTouchLocked);
  const {isCompact, contentWidth, clockHeight} = layout;

  const color = clockColors[phase];
  const hasWheel = phase === 'stopped' && !isTouchLocked;
  const padding = isCompact ? spacing.md : spacing.lg;
  const paddingTop = padding - spacing.xs;
  const digitsHeight =
    clockHeight - paddingTop - STATUS_ROW_HEIGHT - SEGMENT_BAR_HEIGHT - padding;
  const wheelWidth = isCompact ? 60 : 72;
  const digitsWidth =
    contentWidth - 2 * padding - (hasWheel ? wheelWidth + spacing.sm : 0);

  return (
    <View>
      <GestureSurface
        gestureID="clock-panel"
        handlers={handlers}
        style={[
          styles.glow,
          {
            boxShadow: `0 0 16px ${applyOpacity(color, phase === 'idle' ? 0.1 : 0.25)}`,
          },
        ]}>
        <SurfaceFace
          testID="clock-panel"
          label={t('clock.label')}
          valueText={valueText}
          actions={actions}
          style={[
            styles.panel,
            {
              height: clockHeight,
              padding,
              paddingTop,
              borderColor: applyOpacity(color, 0.65),
            },
          ]}>
          <Sheen tint={color} />
          <View style={[styles.digits, {width: digitsWidth}]}>
            <ClockDigits
              color={color}
              maxSize={Math.round(digitsHeight * (isCompact ? 1.15 : 0.98))}
              maxWidth={digitsWidth}
            />
          </View>
          <ClockProgress />
        </SurfaceFace>
      </GestureSurface>
      {hasWheel && (
        <View style={[styles.wheel, {top: paddingTop, right: padding}]}>
          <TimeWheel width={wheelWidth} height={digitsHeight} />
        </View>
      )}
    </View>
  );
});
