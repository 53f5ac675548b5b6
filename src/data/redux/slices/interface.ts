import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {TimedAlert} from 'rules/timedAlerts';

import {getNoticePriority, type Notice} from '../notices';
import {isMatchAction} from './match';

interface InterfaceState {
  /** In descending priority, one per priority. The first is visible. */
  notices: Notice[];
  hasSaveFailure: boolean;
  isTouchLocked: boolean;
}

const initialState: InterfaceState = {
  notices: [],
  hasSaveFailure: false,
  isTouchLocked: false,
};

function insertNotice(state: InterfaceState, notice: Notice): void {
  const priority = getNoticePriority(notice);
  state.notices = [
    ...state.notices.filter(other => getNoticePriority(other) > priority),
    notice,
    ...state.notices.filter(other => getNoticePriority(other) < priority),
  ];
}

const interfaceSlice = createSlice({
  name: 'interface',
  initialState,
  reducers: {
    noticeRaised(state, {payload}: PayloadAction<Notice>) {
      insertNotice(state, payload);
    },
    noticeDismissed(state) {
      state.notices.shift();
    },
    timedAlertsDue(state, {payload}: PayloadAction<TimedAlert[]>) {
      insertNotice(state, {type: 'timedAlerts', alerts: payload});
    },
    writeSettled(state, {payload: isSuccess}: PayloadAction<boolean>) {
      if (!isSuccess && !state.hasSaveFailure) {
        insertNotice(state, {type: 'saveFailure'});
      }
      if (isSuccess && state.notices[0]?.type === 'saveFailure') {
        state.notices.shift();
      }
      state.hasSaveFailure = !isSuccess;
    },
    touchLockChanged(state, {payload}: PayloadAction<boolean>) {
      state.isTouchLocked = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isMatchAction, state => {
      state.notices = state.notices.filter(({type}) => type === 'saveFailure');
    }),
});

export const {
  noticeRaised,
  noticeDismissed,
  timedAlertsDue,
  writeSettled,
  touchLockChanged,
} = interfaceSlice.actions;
export const interfaceReducer = interfaceSlice.reducer;

/** These change no state; the feedback middleware reacts to them. */
export const touchRejected = createAction('interface/touchRejected');
export const longPressRecognized = createAction(
  'interface/longPressRecognized',
);
export const reminderDue = createAction('interface/reminderDue');
