import {generalTexts} from './general';
import {helpTexts} from './help';
import {matchTexts} from './match';
import {noticesTexts} from './notices';
import {recordsTexts} from './records';
import {resultsTexts} from './results';
import {settingsTexts} from './settings';

export const en = {
  ...generalTexts,
  ...helpTexts,
  ...matchTexts,
  ...noticesTexts,
  ...recordsTexts,
  ...resultsTexts,
  ...settingsTexts,
};

/** Every language has this type, so a missing key fails the type check. */
export type Translations = typeof en;
