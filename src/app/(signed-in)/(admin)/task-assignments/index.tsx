export { default } from '../../../../screens/taskAssignments/AssignmentListScreen'
