import * as v from 'valibot';

import {LANGUAGE_SETTINGS} from 'configuration/languages';
import {DEFAULT_MATCH_FORMAT} from 'rules/matchFormat';

import {matchFormatSchema, playerSchema} from './matchSchema';

export const settingsSchema = v.object({
  lastPlayerBySide: v.object({home: playerSchema, away: playerSchema}),
  haptics: v.boolean(),
  sounds: v.boolean(),
  stoppedClockReminder: v.boolean(),
  /** Display only: each period continues from the full length of the earlier ones. */
  continuousClock: v.boolean(),
  stopClockForPunishments: v.boolean(),
  language: v.picklist(LANGUAGE_SETTINGS),
  gestureHintDismissed: v.boolean(),
  /** The format that the next match starts with. */
  matchFormat: matchFormatSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  lastPlayerBySide: {home: 1, away: 1},
  haptics: true,
  sounds: true,
  stoppedClockReminder: true,
  continuousClock: false,
  stopClockForPunishments: false,
  language: 'device',
  gestureHintDismissed: false,
  matchFormat: DEFAULT_MATCH_FORMAT,
};
