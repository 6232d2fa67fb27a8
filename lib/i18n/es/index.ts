import type { en } from '../en';
import { account, accountErrors } from './account';
import { admin } from './admin';
import { booking, bookingErrors } from './booking';
import { club } from './club';
import { common, commonErrors } from './common';
import { courtAdmin, courtErrors } from './courtAdmin';
import { deletion } from './deletion';
import { device, mediaErrors } from './device';
import { events, eventErrors } from './events';
import { grid } from './grid';
import { home } from './home';
import { legal } from './legal';
import { matches, matchErrors } from './matches';
import { deliveryErrors, notifications } from './notifications';
import { profile } from './profile';
import { schedule } from './schedule';
import { social, socialErrors } from './social';
import { sync, syncErrors } from './sync';
import { teams } from './teams';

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
