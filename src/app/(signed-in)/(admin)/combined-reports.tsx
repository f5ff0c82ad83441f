export { default } from '../../../screens/reports/CombineScreen'
