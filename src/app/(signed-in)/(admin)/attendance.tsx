export { default } from '../../../screens/dashboard/AttendanceScreen'
