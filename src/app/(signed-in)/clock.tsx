export { default } from '../../screens/clock/ClockScreen'
