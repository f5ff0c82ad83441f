export { default } from '../../../../../screens/taskAssignments/EditAssignmentScreen'
