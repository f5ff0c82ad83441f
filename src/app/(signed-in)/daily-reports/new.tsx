export { default } from '../../../screens/reports/NewDailyReportScreen'
