export { AttendanceReportPage as default } from '@/components/register/AttendanceReportPage';
