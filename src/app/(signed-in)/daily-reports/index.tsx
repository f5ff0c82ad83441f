export { default } from '../../../screens/reports/DailyReportListScreen'
