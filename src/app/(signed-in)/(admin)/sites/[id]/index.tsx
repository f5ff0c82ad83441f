export { default } from '../../../../../screens/sites/SiteScreen'
