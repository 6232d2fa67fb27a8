import type { en } from './en';
import { account, accountErrors } from './es/account';
import { admin } from './es/admin';
import { booking, bookingErrors } from './es/booking';
import { club } from './es/club';
import { common, commonErrors } from './es/common';
import { courtAdmin, courtErrors } from './es/courtAdmin';
import { deletion } from './es/deletion';
import { device, mediaErrors } from './es/device';
import { events, eventErrors } from './es/events';
import { grid } from './es/grid';
import { home } from './es/home';
import { legal } from './es/legal';
import { matches, matchErrors } from './es/matches';
import { deliveryErrors, notifications } from './es/notifications';
import { profile } from './es/profile';
import { schedule } from './es/schedule';
import { social, socialErrors } from './es/social';
import { sync, syncErrors } from './es/sync';
import { teams } from './es/teams';

export const es: typeof en = {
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
  errors: {
    ...accountErrors,
    ...commonErrors,
    ...bookingErrors,
    ...courtErrors,
    ...deliveryErrors,
    ...mediaErrors,
    ...eventErrors,
    ...matchErrors,
    ...socialErrors,
    ...syncErrors,
  },
};
