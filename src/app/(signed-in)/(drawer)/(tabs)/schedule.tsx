export { default } from '../../../../screens/schedule/ScheduleScreen'
