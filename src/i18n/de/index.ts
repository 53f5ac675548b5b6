import type {Translations} from '../en';
import {generalTexts} from './general';
import {helpTexts} from './help';
import {matchTexts} from './match';
import {noticesTexts} from './notices';
import {recordsTexts} from './records';
import {resultsTexts} from './results';
import {settingsTexts} from './settings';

/** Machine-translated. */
export const de: Translations = {
  ...generalTexts,
  ...helpTexts,
  ...matchTexts,
  ...noticesTexts,
  ...recordsTexts,
  ...resultsTexts,
  ...settingsTexts,
};
