export { default } from '../../../screens/incidents/NewIncidentScreen'
