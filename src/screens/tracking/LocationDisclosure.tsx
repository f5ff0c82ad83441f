import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { IconAvatar } from '../../components/IconAvatar'
import { Column } from '../../components/layout'
import {
    LocationConsent,
    type LocationConsentProps,
} from '../../components/LocationConsent'
import { ScrollContent } from '../../components/ScrollContent'

/** A screen body that precedes the system's first location prompt. */
export default function LocationDisclosure(props: LocationConsentProps) {
    const { t } = useTranslation()

    return (
        <ScrollContent>
            <Header>
                <IconAvatar
                    icon="map-marker-radius-outline"
                    tone="primary"
                    size={64}
                />
                <Title role="heading" variant="headlineSmall">
                    {t('tracking.disclosure.title')}
                </Title>
            </Header>
            <LocationConsent {...props} />
        </ScrollContent>
    )
}

const Header = styled(Column)`
    flex-grow: 1;
    align-items: center;
    justify-content: center;
`

const Title = styled(Text)`
    text-align: center;
`
