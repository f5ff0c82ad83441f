import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge } from 'react-native-paper'
import styled from 'styled-components/native'

import { useGetUnreadAlertCountQuery } from '../api/generated'
import { useIsAdmin } from '../hooks/useIsAdmin'
import { IconButton } from './IconButton'

const MAX_BADGE_COUNT = 99

/** The header's bell with the number of unread alerts. Only admins see it. */
export function AlertsButton() {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const { data } = useGetUnreadAlertCountQuery(undefined, { skip: !isAdmin })
    const unreadCount = data?.unread_count ?? 0

    if (!isAdmin) {
        return null
    }
    return (
        <View>
            <IconButton
                icon="bell-outline"
                label={
                    unreadCount > 0
                        ? t('alerts.unreadButton', { count: unreadCount })
                        : t('alerts.title')
                }
                onPress={() => router.navigate('/alerts')}
            />
            {unreadCount > 0 && (
                <BadgeFrame aria-hidden>
                    <Badge size={18} allowFontScaling={false}>
                        {unreadCount > MAX_BADGE_COUNT
                            ? `${MAX_BADGE_COUNT}+`
                            : unreadCount}
                    </Badge>
                </BadgeFrame>
            )}
        </View>
    )
}

const BadgeFrame = styled.View`
    position: absolute;
    top: 5px;
    right: 5px;
    pointer-events: none;
`
