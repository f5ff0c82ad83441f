export { default } from '../../../screens/leave/LeaveRequestScreen'
