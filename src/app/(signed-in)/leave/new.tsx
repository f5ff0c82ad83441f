export { default } from '../../../screens/leave/NewLeaveRequestScreen'
