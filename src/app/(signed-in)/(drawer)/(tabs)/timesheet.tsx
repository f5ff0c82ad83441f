export { default } from '../../../../screens/timesheet/TimesheetScreen'
