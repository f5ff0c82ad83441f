import { router } from 'expo-router'
import { useDrawerStatus } from 'expo-router/drawer'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Divider, Drawer, Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'

import { useCompany } from '../../hooks/useCompany'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { MIN_TOUCH_SIZE } from '../../theme/theme'
import { Button } from '../Button'
import { Fill, Row, WrappingRow } from '../layout'
import { SecondaryText } from '../typography'
import { UserAvatar } from '../UserAvatar'
import { getDrawerSections } from './destinations'

interface DrawerMenuProps {
    readonly onClose: () => void
}

export function DrawerMenu({ onClose }: DrawerMenuProps) {
    const { t } = useTranslation()
    const insets = useSafeAreaInsets()
    const user = useCurrentUser()
    const company = useCompany()
    const sections = getDrawerSections(useIsAdmin())
    const isOpen = useDrawerStatus() === 'open'

    const openDestination = (href: string) => {
        onClose()
        router.navigate(href)
    }

    return (
        <Fill
            aria-hidden={!isOpen}
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
            <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
                <Account $gap="md">
                    <UserAvatar
                        name={user.name}
                        photoId={user.photo_id}
                        tone="primary"
                        size={48}
                    />
                    <Fill>
                        <Text variant="titleMedium" numberOfLines={2}>
                            {user.name}
                        </Text>
                        <SecondaryText variant="bodyMedium" numberOfLines={2}>
                            {company.name}
                        </SecondaryText>
                    </Fill>
                </Account>
                {Object.entries(sections).map(([sectionName, destinations]) => (
                    <Drawer.Section key={sectionName} showDivider={false}>
                        <SectionDivider />
                        {destinations.map(({ href, labelKey, icon }) => (
                            <Item
                                key={href}
                                icon={icon}
                                label={t(`navigation.${labelKey}`)}
                                accessibilityLabel={t(`navigation.${labelKey}`)}
                                onPress={() => openDestination(href)}
                            />
                        ))}
                    </Drawer.Section>
                ))}
                <LegalLinks>
                    <Button
                        onPress={() => openDestination('/open-source-licences')}
                    >
                        {t('navigation.licences')}
                    </Button>
                    <Button onPress={() => openDestination('/privacy')}>
                        {t('navigation.privacy')}
                    </Button>
                </LegalLinks>
            </ScrollView>
        </Fill>
    )
}

const Account = styled(Row)`
    padding: ${({ theme }) => theme.spacing.lg}px
        ${({ theme }) => theme.spacing.xl}px;
`

const SectionDivider = styled(Divider)`
    margin: ${({ theme }) => theme.spacing.xs}px
        ${({ theme }) => theme.spacing.xl}px;
`

const Item = styled(Drawer.Item)`
    height: ${MIN_TOUCH_SIZE}px;
`

const LegalLinks = styled(WrappingRow)`
    justify-content: center;
    margin-top: auto;
`
