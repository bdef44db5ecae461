import { fileURLToPath } from 'node:url';

const built = (app) => fileURLToPath(new URL(`../../${app}/dist`, import.meta.url));

/** Where Expo exports the two web apps in a checkout. */
export const EXPORTED_WEB = { member: built('member-app'), staff: built('staff-console') };
