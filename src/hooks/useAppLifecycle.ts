import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useMatchSelector} from 'data/redux/hooks';
import {useRuntime} from 'data/RuntimeContext';

/** Runs the ticker in the foreground and keeps the screen on while the match is live. */
export function useAppLifecycle(): void {
  const {ticker, services} = useRuntime();
  const {wakeLock} = services;
  const isLive = useMatchSelector(match => match.status === 'live');

  useEffect(() => {
    ticker.resumeTicks();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        ticker.resumeTicks();
      } else if (appState === 'background') {
        ticker.pauseTicks();
      }
    });
    return () => {
      subscription.remove();
      ticker.pauseTicks();
    };
  }, [ticker]);

  useEffect(() => {
    if (!isLive) {
      return undefined;
    }
    wakeLock.acquireLock();
    // Android flags only the current activity, which may be a new one on resume.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        wakeLock.acquireLock();
      }
    });
    return () => {
      subscription.remove();
      wakeLock.releaseLock();
    };
  }, [isLive, wakeLock]);
}
