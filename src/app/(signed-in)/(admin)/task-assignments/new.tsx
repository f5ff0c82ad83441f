export { default } from '../../../../screens/taskAssignments/NewAssignmentScreen'
