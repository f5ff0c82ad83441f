import { useIsAdmin } from '../../hooks/useIsAdmin'
import { MyTimesheetScreen } from './MyTimesheetScreen'
import { TeamTimesheetScreen } from './TeamTimesheetScreen'

export default function TimesheetScreen() {
    return useIsAdmin() ? <TeamTimesheetScreen /> : <MyTimesheetScreen />
}
