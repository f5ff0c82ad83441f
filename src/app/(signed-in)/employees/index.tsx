export { default } from '../../../screens/employees/EmployeeListScreen'
