export { default } from '../../../../screens/tasks/TasksTabScreen'
