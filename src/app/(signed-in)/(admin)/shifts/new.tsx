export { default } from '../../../../screens/schedule/form/NewShiftScreen'
