import {isAnyOf, type Middleware} from '@reduxjs/toolkit';

import type {HapticType, Services, SoundName} from 'services/types';

import {selectSettings} from './selectors';
import {
  longPressRecognized,
  noticeRaised,
  reminderDue,
  timedAlertsDue,
  touchRejected,
} from './slices/interface';
import {isMatchAction, matchActions} from './slices/match';
import type {RootState} from './types';

const isSuccessAction = isAnyOf(
  matchActions.goalRecorded,
  matchActions.punishmentRecorded,
  matchActions.eventSaved,
);
const isRemovalAction = isAnyOf(
  matchActions.goalRemoved,
  matchActions.eventDeleted,
  matchActions.throwRemoved,
);
const isSilentMatchAction = isAnyOf(
  matchActions.clockAdjusted,
  matchActions.automaticStopReversed,
  matchActions.detailsChanged,
);

function getSoundName(action: unknown): SoundName | null {
  if (matchActions.throwRecorded.match(action)) {
    return action.payload.isGoal ? 'success' : null;
  }
  if (timedAlertsDue.match(action)) {
    const isAudible = action.payload.some(({type}) =>
      ['periodEnd', 'timeoutSignal', 'timeoutEnd'].includes(type),
    );
    return isAudible ? 'alert' : null;
  }
  if (isRemovalAction(action)) {
    return 'alert';
  }
  return isSuccessAction(action) ? 'success' : null;
}

function getHapticType(action: unknown): HapticType | null {
  if (timedAlertsDue.match(action)) {
    return 'timedAlert';
  }
  if (reminderDue.match(action)) {
    return 'reminder';
  }
  if (longPressRecognized.match(action)) {
    return 'longPress';
  }
  if (
    touchRejected.match(action) ||
    (noticeRaised.match(action) && action.payload.type === 'noGoalToRemove')
  ) {
    return 'error';
  }
  return isMatchAction(action) && !isSilentMatchAction(action)
    ? 'record'
    : null;
}

export function createFeedbackMiddleware({
  soundPlayer,
  ringerModeReader,
  hapticFeedback,
}: Services): Middleware<object, RootState> {
  async function playUnlessMuted(soundName: SoundName): Promise<void> {
    const isMuted = await ringerModeReader.isRingerMuted().catch(() => true);
    if (!isMuted) {
      soundPlayer.playSound(soundName);
    }
  }

  return store => next => action => {
    const result = next(action);
    const {sounds, haptics} = selectSettings(store.getState());
    const soundName = getSoundName(action);
    const hapticType = getHapticType(action);
    if (sounds && soundName) {
      void playUnlessMuted(soundName);
    }
    if (haptics && hapticType) {
      hapticFeedback.triggerHaptic(hapticType);
    }
    return result;
  };
}
