import { errorSentences } from '@/types/errors';

import { account } from './account';
import { admin } from './admin';
import { booking } from './booking';
import { club } from './club';
import { common } from './common';
import { courtAdmin } from './courtAdmin';
import { deletion } from './deletion';
import { device } from './device';
import { events } from './events';
import { grid } from './grid';
import { home } from './home';
import { legal } from './legal';
import { matches } from './matches';
import { notifications } from './notifications';
import { profile } from './profile';
import { schedule } from './schedule';
import { social } from './social';
import { sync } from './sync';
import { teams } from './teams';

export const en = {
  account,
  admin,
  booking,
  club,
  common,
  courtAdmin,
  deletion,
  device,
  events,
  grid,
  home,
  legal,
  matches,
  notifications,
  profile,
  schedule,
  social,
  sync,
  teams,
  errors: errorSentences,
};
