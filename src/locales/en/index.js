import common from './common.json';
import errors from './errors.json';
import ink from './ink.json';
import library from './library.json';
import navigation from './navigation.json';
import reader from './reader.json';
import search from './search.json';
import settings from './settings.json';
import sync from './sync.json';

export default {
  common,
  errors,
  ink,
  library,
  navigation,
  reader,
  search,
  settings,
  sync,
};
