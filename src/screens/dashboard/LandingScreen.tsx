import { useIsAdmin } from '../../hooks/useIsAdmin'
import HomeScreen from '../home/HomeScreen'
import DashboardScreen from './DashboardScreen'

/** The first tab, which depends on the user's role. */
export default function LandingScreen() {
    return useIsAdmin() ? <DashboardScreen /> : <HomeScreen />
}
