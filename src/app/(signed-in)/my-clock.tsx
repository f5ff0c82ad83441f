export { default } from '../../screens/home/MyClockScreen'
