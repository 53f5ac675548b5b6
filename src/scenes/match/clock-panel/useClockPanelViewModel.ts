import {useMemo} from 'react';
import {AccessibilityInfo} from 'react-native';

import type {GestureHandlers} from 'components/GestureSurface/useSurfaceGesture';
import {useAppDispatch, useMatchSelector} from 'data/redux/hooks';
import {toggleMatchClock} from 'data/redux/thunks/clock';
import {useRuntime} from 'data/RuntimeContext';
import {useCurrentMomentFormatter} from 'hooks/useMomentFormatter';
import {useTranslation} from 'i18n';
import {getClockPhase, getCurrentMoment, type ClockPhase} from 'rules/clock';
import type {AccessibilityAction} from 'touch/accessibilityActions';

import type {MatchCommands} from '../useMatchViewModel';
import {getClockStatus} from './useClockStatus';

interface ClockPanelViewModel {
  phase: ClockPhase;
  /** Has no ticking part, since screen readers would announce each change. */
  valueText: string;
  handlers: GestureHandlers;
  actions: AccessibilityAction[];
}

export function useClockPanelViewModel(
  commands: MatchCommands,
): ClockPanelViewModel {
  const dispatch = useAppDispatch();
  const {ticker} = useRuntime();
  const {t} = useTranslation();
  const {formatTime} = useCurrentMomentFormatter();
  const phase = useMatchSelector(getClockPhase);
  const stoppedTime = useMatchSelector(match =>
    match.running ? null : formatTime(match),
  );

  const handlers = useMemo(
    () => ({
      tap: () => dispatch(toggleMatchClock()),
      longPress: () => commands.openDialog('nextPeriod'),
    }),
    [dispatch, commands],
  );

  function announceTime(): void {
    const {match, nowMs} = ticker.getSnapshot();
    const {label, timeText} = getClockStatus(t, match, nowMs);
    AccessibilityInfo.announceForAccessibility(
      `${formatTime(getCurrentMoment(match, nowMs))}, ${label} ${timeText}`,
    );
  }

  const phaseText = t(`clock.${phase}`);
  return {
    phase,
    valueText:
      stoppedTime === null ? phaseText : `${stoppedTime}, ${phaseText}`,
    handlers,
    actions: [
      {
        name: 'activate',
        label: t(phase === 'running' ? 'clock.stop' : 'clock.start'),
        run: handlers.tap,
      },
      {name: 'readTime', label: t('clock.readTime'), run: announceTime},
      {
        name: 'nextPeriod',
        label: t('match.nextStep.nextPeriod'),
        run: handlers.longPress,
      },
    ],
  };
}
