import { errorSentences } from '@/types/errors';

import { account } from './en/account';
import { admin } from './en/admin';
import { booking } from './en/booking';
import { club } from './en/club';
import { common } from './en/common';
import { courtAdmin } from './en/courtAdmin';
import { deletion } from './en/deletion';
import { device } from './en/device';
import { events } from './en/events';
import { grid } from './en/grid';
import { home } from './en/home';
import { legal } from './en/legal';
import { matches } from './en/matches';
import { notifications } from './en/notifications';
import { profile } from './en/profile';
import { schedule } from './en/schedule';
import { social } from './en/social';
import { sync } from './en/sync';
import { teams } from './en/teams';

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
