import {useEffect, useState} from 'react';

import {useRuntime} from 'data/RuntimeContext';

import {createTouchTracker, type TouchTracker} from './touchTracker';

export function useTouchTracker(): TouchTracker {
  const {timeSource} = useRuntime().services;
  const [tracker] = useState(() => createTouchTracker(timeSource));
  useEffect(() => tracker.cancelTouch, [tracker]);
  return tracker;
}
