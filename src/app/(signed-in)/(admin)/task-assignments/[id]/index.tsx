export { default } from '../../../../../screens/taskAssignments/AssignmentScreen'
