import type { en } from '../en';
import { account, accountErrors } from './account';
import { admin } from './admin';
import { booking } from './booking';
import { club } from './club';
import { common, commonErrors } from './common';
import { courtAdmin, bookingErrors } from './courtAdmin';
import { deletion } from './deletion';
import { device, mediaErrors } from './device';
import { events, eventErrors } from './events';
import { home } from './home';
import { legal } from './legal';
import { matches, matchErrors } from './matches';
import { notifications } from './notifications';
import { profile } from './profile';
import { social, socialErrors } from './social';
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
  home,
  legal,
  matches,
  notifications,
  profile,
  social,
  teams,
  errors: {
    ...accountErrors,
    ...commonErrors,
    ...bookingErrors,
    ...mediaErrors,
    ...eventErrors,
    ...matchErrors,
    ...socialErrors,
  },
};
