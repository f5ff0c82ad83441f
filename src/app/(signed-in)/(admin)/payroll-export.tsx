export { default } from '../../../screens/timesheet/PayrollExportScreen'
