import type { en } from './en';
import { backup } from './ko/backup';
import { calendar } from './ko/calendar';
import { common } from './ko/common';
import { editor } from './ko/editor';
import { entry } from './ko/entry';
import { foods } from './ko/foods';
import { habit } from './ko/habit';
import { health } from './ko/health';
import { map } from './ko/map';
import { meals } from './ko/meals';
import { outside } from './ko/outside';
import { photos } from './ko/photos';
import { reading } from './ko/reading';
import { remote } from './ko/remote';
import { report } from './ko/report';
import { scale } from './ko/scale';
import { settings } from './ko/settings';
import { shell } from './ko/shell';
import { stool } from './ko/stool';
import { suggestions } from './ko/suggestions';
import { time } from './ko/time';
import { verdict } from './ko/verdict';

/**
 * Korean has no singular, but keeps each `_one` key: Hermes lacks Intl.PluralRules, so i18next asks
 * for `_one` at a count of 1 in every language.
 */
export const ko: typeof en = {
  backup,
  calendar,
  common,
  editor,
  entry,
  foods,
  habit,
  health,
  map,
  meals,
  outside,
  photos,
  reading,
  remote,
  report,
  scale,
  settings,
  shell,
  stool,
  suggestions,
  time,
  verdict,
};
