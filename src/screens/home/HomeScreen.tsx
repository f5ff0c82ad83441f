import { TabScreen } from '../../components/Screen'
import { useCompany } from '../../hooks/useCompany'
import { HomeContent } from './HomeContent'

export default function HomeScreen() {
    return (
        <TabScreen title={useCompany().name}>
            <HomeContent />
        </TabScreen>
    )
}
