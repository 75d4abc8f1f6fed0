import account from './account.json';
import borders from './borders.json';
import common from './common.json';

export const en = {
  ...common,
  account,
  borders,
};
