export { default } from '../../../../screens/employees/EmployeeScreen'
