export { default } from '../../../../../screens/taskAssignments/CopyAssignmentScreen'
