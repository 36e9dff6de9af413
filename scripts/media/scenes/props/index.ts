import { carts } from './carts';
import { equipment } from './equipment';
import { fixtures } from './fixtures';
import { furniture } from './furniture';
import { goods } from './goods';
import { handheld } from './handheld';
import { outdoors } from './outdoors';
import { tools } from './tools';
import { vehicles } from './vehicles';

export const props = {
  ...carts,
  ...equipment,
  ...fixtures,
  ...furniture,
  ...goods,
  ...handheld,
  ...outdoors,
  ...tools,
  ...vehicles,
};
