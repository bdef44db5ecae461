import type { Module } from '../server/context';
import { accounts } from './accounts/routes';
import { activity } from './activity/routes';
import { appLinks } from './app-links/routes';
import { bookings } from './bookings/routes';
import { centre } from './centre/routes';
import { classTypes } from './class-types/routes';
import { classes } from './classes/routes';
import { memberships } from './memberships/routes';
import { news } from './news/routes';
import { offers } from './offers/routes';
import { push } from './push/routes';
import { service } from './service/routes';
import { staff } from './staff/routes';
import { swim } from './swim/routes';

export const centreModules: Module[] = [
  service,
  accounts,
  memberships,
  classTypes,
  classes,
  bookings,
  news,
  offers,
  swim,
  push,
  staff,
  centre,
  activity,
  appLinks,
];
