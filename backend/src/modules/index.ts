import type { Module } from '../server/module';
import { accounts } from './accounts/routes';
import { activity } from './activity/routes';
import { appLinks } from './app-links/routes';
import { bookings } from './bookings/routes';
import { calendar } from './calendar/routes';
import { centre } from './centre/routes';
import { classMessages } from './class-messages/routes';
import { classTypes } from './class-types/routes';
import { classes } from './classes/routes';
import { imports } from './imports/routes';
import { live } from './live/routes';
import { map } from './map/routes';
import { members } from './members/routes';
import { memberships } from './memberships/routes';
import { news } from './news/routes';
import { notices } from './notices/routes';
import { offers } from './offers/routes';
import { openingReminders } from './opening-reminders/routes';
import { push } from './push/routes';
import { register } from './register/routes';
import { scheduling } from './scheduling/routes';
import { service } from './service/routes';
import { signInCodes } from './sign-in-codes/routes';
import { site } from './site/routes';
import { staffKeys } from './staff-keys/routes';
import { staffLog } from './staff-log/routes';
import { swim } from './swim/routes';

export const centreModules: Module[] = [
  service,
  accounts,
  signInCodes,
  memberships,
  classTypes,
  classes,
  scheduling,
  bookings,
  register,
  classMessages,
  notices,
  openingReminders,
  calendar,
  news,
  offers,
  swim,
  push,
  members,
  imports,
  staffKeys,
  staffLog,
  centre,
  map,
  activity,
  appLinks,
  live,
  site,
];
