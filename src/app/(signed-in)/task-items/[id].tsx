export { default } from '../../../screens/tasks/TaskItemScreen'
