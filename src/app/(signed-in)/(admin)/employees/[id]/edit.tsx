export { default } from '../../../../../screens/employees/EditEmployeeScreen'
