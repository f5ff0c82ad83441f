export { default } from '../../../screens/leave/LeaveListScreen'
