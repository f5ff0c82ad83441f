export { default } from '../../../screens/reports/DailyReportScreen'
