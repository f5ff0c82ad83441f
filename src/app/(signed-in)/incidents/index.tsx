export { default } from '../../../screens/incidents/IncidentListScreen'
