export { default } from '../../../screens/taskAssignments/TaskSummaryListScreen'
