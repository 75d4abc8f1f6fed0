import account from './account.json';
import borders from './borders.json';
import common from './common.json';
import costs from './costs.json';

export const en = {
  ...common,
  account,
  borders,
  costs,
};
