export { default } from '../../../screens/incidents/IncidentDetailScreen'
