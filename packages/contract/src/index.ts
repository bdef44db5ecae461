// Exports are named, since `export *` would run every file when the app launches.
export {
  type AppleCredential,
  appleCredential,
  beginWebSignIn,
  deleteAccount,
  finishWebSignIn,
  getAccount,
  receiveAppleNotification,
  type SignedIn,
  screenPath,
  signInWithApple,
  signOut,
  type User,
  WEB_SIGN_IN_EXPIRED,
  type WebSignInReturn,
} from './account';
export {
  ACTIVITY_WEEKS,
  type ActivityWeek,
  type Badge,
  badge,
  deleteActivityWeeks,
  GOAL_MINUTES,
  getActivityWeeks,
  MINUTES_IN_A_WEEK,
  uploadActivityWeeks,
  type WeekTotals,
} from './activity';
export {
  type Booking,
  type BookingOutcome,
  type BookingStatus,
  bookClass,
  cancelBooking,
  changeBooking,
  getOwnBookings,
  type OwnBooking,
} from './bookings';
export {
  classCalendarPath,
  createCalendarFeed,
  deleteCalendarFeed,
  getCalendarFeed,
} from './calendar';
export {
  type Centre,
  type Contact,
  centreInput,
  GETTING_HERE_LABELS,
  type GettingHereMode,
  getCentre,
  saveCentre,
} from './centre';
export { getClassMessageReach, sendClassMessage } from './class-messages';
export {
  addClassType,
  CATEGORY_NAMES,
  type Category,
  type ClassType,
  category,
  editClassType,
  listClassTypes,
} from './class-types';
export {
  type ClassEdit,
  type ClassSession,
  classFields,
  deleteClass,
  editClass,
  editClasses,
  extendClass,
  getClass,
  getClassExtension,
  getClassReach,
  getTimetable,
  previewClassEdits,
  scheduleClasses,
  type Timetable,
} from './classes';
export {
  addClosure,
  type ClosurePreview,
  MAX_CLOSED_SESSIONS,
  previewClosure,
  previewHours,
} from './closures';
export { type Coordinates, coordinatePair } from './coordinates';
export type { CsvFile } from './csv-file';
export { dateInput, dayFirstDate } from './day-first-date';
export { collectSamplePushes, getSampleMembers, issueSampleIdentity } from './demo';
export {
  bookForMember,
  cancelMemberBooking,
  getMemberBookings,
  moveMemberBooking,
} from './desk-bookings';
export {
  endMembership,
  extendMembership,
  grantMembership,
  listRefundsDue,
  REFUNDS_LISTED,
  type RefundDue,
  recordPayment,
  recordRefund,
  renewAtDesk,
} from './desk-memberships';
export {
  type Access,
  type Endpoint,
  endpoint,
  type ParamsOf,
  type ParsedInput,
  type RequestInput,
  type ResponseOf,
} from './endpoint';
export {
  type ErrorCode,
  errorBody,
  errors,
  fileTooLarge,
  HttpError,
  invalid,
  MEGABYTE,
  type RowMessage,
  rowProblems,
} from './errors';
export * as fields from './fields';
export {
  type ClassImportResult,
  type FieldChoices,
  getImportProgress,
  IMPORT_LIMITS,
  type ImportField,
  type ImportKind,
  type ImportLayout,
  type ImportProgress,
  type ImportResult,
  importClasses,
  importFieldsOf,
  importMembers,
  readImportLayout,
  type TablePlace,
  takesOneValue,
} from './imports';
export {
  bookingStamp,
  getLive,
  type LiveResource,
  MEMBER_RESOURCES,
  PUBLIC_RESOURCES,
  type PublicResource,
  type SessionCounts,
} from './live';
export {
  type CentreMap,
  getMap,
  getMapStatus,
  MAX_EXPORT_MEGABYTES,
  type MapBounds,
  type MapLevel,
  type MapStatus,
  mapImagePath,
  type StartKind,
  setWalkHidden,
  uploadMap,
  type Walk,
  type WalkRoute,
} from './map';
export type { MemberReach } from './member-reach';
export {
  addMember,
  editMember,
  findMembers,
  getMember,
  MAX_SEARCH_LENGTH,
  MAX_SEARCH_RESULTS,
  type MemberDetails,
  memberFields,
} from './members';
export {
  addMembershipType,
  type CurrentMemberships,
  checkPayment,
  editMembershipType,
  getMembershipTypes,
  type JoinRequest,
  joinMembership,
  listMembershipTypes,
  type Membership,
  type MembershipChoice,
  type MembershipType,
  type MembershipWithPayment,
  membershipTypeInput,
  type Payment,
  type Period,
  personalDetails,
  type RenewRequest,
  renewMembership,
  type TestCard,
  testCard,
  withdrawMembership,
} from './memberships';
export {
  addNewsItem,
  editNewsItem,
  getNews,
  getNewsItem,
  listNews,
  MAX_NEWS_ITEMS,
  type NewsItem,
} from './news';
export {
  getNotices,
  markNoticesRead,
  NOTICES_KEPT_DAYS,
  NOTICES_LISTED,
  type Notice,
  type NoticeKind,
} from './notices';
export {
  addOffer,
  editOffer,
  getOffer,
  getOffers,
  listOffers,
  MAX_OFFERS,
  type Offer,
} from './offers';
export {
  exceptionsInput,
  type HoursException,
  type OpeningPeriod,
} from './opening-hours';
export {
  deleteOpeningReminder,
  getOpeningReminders,
  setOpeningReminder,
} from './opening-reminders';
export { getClassEditOverlaps, getNewClassOverlaps, MAX_OVERLAPS } from './overlaps';
export {
  type BroadcastTopic,
  type DevicePlatform,
  devicePlatform,
  getPushReach,
  type PushMessage,
  registerDevice,
  sendPush,
  type Topic,
  topic,
} from './push';
export {
  type Attendance,
  getAttendanceReport,
  getRoster,
  markAllAttended,
  markAttendance,
  type RosterEntry,
} from './register';
export { findRoom, type Room } from './rooms';
export type { KeptSession, Overlaps, SeriesScope } from './series';
export { getConfig, getHealth, type ServerConfig } from './service';
export {
  type CodePreview,
  countSignInLinks,
  createDeviceCode,
  endSignIns,
  getReviewer,
  getSignIns,
  type IssuedCode,
  issueReviewerCode,
  issueSignInCode,
  issueSignInLinks,
  linkAppleIdentity,
  previewCode,
  revokeReviewer,
  type SignInSummary,
  signInWithCode,
  typedCode,
} from './sign-in-codes';
export { getStaffKey, type StaffRole, staffRole } from './staff-keys';
export {
  LOG_FIELDS,
  type LogChange,
  type LogField,
  listStaffWrites,
  STAFF_LOG_PAGE_SIZE,
  type StaffLogEntry,
} from './staff-log';
export {
  deleteSwim,
  editSwim,
  editSwims,
  extendSwim,
  getSwimExtension,
  getSwimReach,
  getSwimSession,
  getSwimTimes,
  type SwimEdit,
  type SwimSession,
  scheduleSwims,
} from './swim';
export { startTime, timeOfDay } from './time-of-day';
export { weekdayList } from './weekday-list';
