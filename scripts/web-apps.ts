/** Each web app's folder under dist/web, and the workspace that exports it. */
export const WEB_APPS = { member: 'member-app', staff: 'staff-console' };
