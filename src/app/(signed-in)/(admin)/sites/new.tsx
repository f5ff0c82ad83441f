export { default } from '../../../../screens/sites/NewSiteScreen'
