export { default } from '../../../screens/company/CompanyScreen'
