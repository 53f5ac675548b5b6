import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ValueState} from 'data/storage/persistedValue';
import {DEFAULT_SETTINGS, type Settings} from 'data/storage/settingsSchema';

import {matchActions} from './match';

const initialState: ValueState<Settings> = {value: DEFAULT_SETTINGS};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(state.value, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(matchActions.punishmentRecorded, (state, {payload}) => {
        state.value.lastPlayerBySide[payload.side] = payload.player;
      })
      .addCase(matchActions.detailsChanged, (state, {payload}) => {
        state.value.matchFormat = payload.matchFormat;
      })
      .addCase(matchActions.matchReset, state => {
        state.value.lastPlayerBySide = DEFAULT_SETTINGS.lastPlayerBySide;
      })
      .addCase(matchActions.stepUndone, (state, {payload}) => {
        if (payload.lastPlayerBySide) {
          state.value.lastPlayerBySide = payload.lastPlayerBySide;
        }
      }),
});

export const {settingsChanged} = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
