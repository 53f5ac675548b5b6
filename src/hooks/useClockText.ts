import {useTimedValue} from 'data/RuntimeContext';
import {getCurrentMoment} from 'rules/clock';

import {useCurrentMomentFormatter} from './useMomentFormatter';

export function useClockText(): string {
  const {formatTime} = useCurrentMomentFormatter();
  return useTimedValue((match, nowMs) =>
    formatTime(getCurrentMoment(match, nowMs)),
  );
}
