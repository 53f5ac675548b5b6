import {useDispatch, useSelector, useStore} from 'react-redux';

import type {Settings} from 'data/storage/settingsSchema';
import type {Match} from 'rules/types';

import {selectMatch, selectSettings} from './selectors';
import type {AppStore} from './store';
import type {AppDispatch, RootState} from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useMatchSelector<Value>(
  selectValue: (match: Match) => Value,
  isEqual?: (first: Value, second: Value) => boolean,
): Value {
  return useAppSelector(state => selectValue(selectMatch(state)), isEqual);
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useAppSelector(state => selectSettings(state)[key]);
}
