export { default } from '../../../screens/schedule/ShiftScreen'
