export { default } from '../../../screens/tasks/MyTasksScreen'
