import { android } from './android';
import { capture } from './capture';
import { common } from './common';
import { dates } from './dates';
import { errors } from './errors';
import { native } from './native';
import { settings } from './settings';
import { setup } from './setup';
import { subscription } from './subscription';
import { tasks } from './tasks';
import { viewEditor } from './viewEditor';
import { viewList } from './viewList';
import { views } from './views';
import { widgets } from './widgets';

export const en = {
  android,
  capture,
  common,
  dates,
  errors,
  native,
  settings,
  setup,
  subscription,
  tasks,
  viewEditor,
  viewList,
  views,
  widgets,
} as const;
