import { backup } from './backup';
import { characters } from './characters';
import { chat } from './chat';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { images } from './images';
import { knowledge } from './knowledge';
import { markdown } from './markdown';
import { models } from './models';
import { navigation } from './navigation';
import { providers } from './providers';
import { settings } from './settings';
import { tools } from './tools';
import { usage } from './usage';

export const simplifiedChinese = {
  backup,
  characters,
  chat,
  common,
  errors,
  home,
  images,
  knowledge,
  markdown,
  models,
  navigation,
  providers,
  settings,
  tools,
  usage,
};
