import type { en } from './en';
import { account, accountErrors } from './it/account';
import { admin } from './it/admin';
import { booking, bookingErrors } from './it/booking';
import { club } from './it/club';
import { common, commonErrors } from './it/common';
import { courtAdmin, courtErrors } from './it/courtAdmin';
import { deletion } from './it/deletion';
import { device, mediaErrors } from './it/device';
import { events, eventErrors } from './it/events';
import { grid } from './it/grid';
import { home } from './it/home';
import { legal } from './it/legal';
import { matches, matchErrors } from './it/matches';
import { deliveryErrors, notifications } from './it/notifications';
import { profile } from './it/profile';
import { schedule } from './it/schedule';
import { social, socialErrors } from './it/social';
import { sync, syncErrors } from './it/sync';
import { teams } from './it/teams';

export const it: typeof en = {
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
