export { default } from '../../../../screens/employeeImport/EmployeeImportScreen'
