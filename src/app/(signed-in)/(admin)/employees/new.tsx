export { default } from '../../../../screens/employees/NewEmployeeScreen'
