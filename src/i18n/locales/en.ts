import { backup } from './en/backup';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { editor } from './en/editor';
import { entry } from './en/entry';
import { foods } from './en/foods';
import { habit } from './en/habit';
import { health } from './en/health';
import { map } from './en/map';
import { meals } from './en/meals';
import { outside } from './en/outside';
import { photos } from './en/photos';
import { reading } from './en/reading';
import { remote } from './en/remote';
import { report } from './en/report';
import { scale } from './en/scale';
import { settings } from './en/settings';
import { shell } from './en/shell';
import { stool } from './en/stool';
import { suggestions } from './en/suggestions';
import { time } from './en/time';
import { verdict } from './en/verdict';

export const en = {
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
