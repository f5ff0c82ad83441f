import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { LocationConsentSheet } from '../../components/LocationConsent'
import { SectionHeader } from '../../components/SectionHeader'
import { useDevice } from '../../context/DeviceProvider'
import type { LocationAccess } from '../../device/location'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { usePermissions } from './usePermissions'

const ROWS = [
    { name: 'camera', icon: 'camera-outline', missingTone: 'error' },
    { name: 'location', icon: 'map-marker-outline', missingTone: 'error' },
    {
        name: 'backgroundLocation',
        icon: 'map-marker-path',
        missingTone: 'secondary',
    },
] as const

type PermissionName = (typeof ROWS)[number]['name']

export function PermissionsSection() {
    const { t } = useTranslation()
    const { camera, system } = useDevice()
    const { permissions, refreshPermissions } = usePermissions()
    const [consentSubject, setConsentSubject] = useState<PermissionName | null>(
        null,
    )

    const changePermission = useAsyncAction(async (name: PermissionName) => {
        const status = permissions?.[name]
        if (status === 'servicesOff') {
            await system.openLocationSettings()
        } else if (status !== 'undetermined') {
            await system.openSettings()
        } else if (name === 'camera') {
            await camera.requestPermission()
            refreshPermissions()
        } else {
            setConsentSubject(name)
        }
    })

    function describePermission(name: PermissionName, status: LocationAccess) {
        return status === 'denied' || status === 'undetermined'
            ? t(`settings.permissions.${name}.missing`)
            : t(`settings.permissions.${status}`)
    }

    function handleConsentClose() {
        setConsentSubject(null)
        refreshPermissions()
    }

    if (!permissions) return null

    return (
        <>
            <SectionHeader title={t('settings.permissions.title')} />
            <ListCard>
                {ROWS.map(({ name, icon, missingTone }) => (
                    <ListRow
                        key={name}
                        leading={
                            <IconAvatar
                                icon={icon}
                                tone={
                                    permissions[name] === 'granted'
                                        ? 'success'
                                        : missingTone
                                }
                            />
                        }
                        title={t(`settings.permissions.${name}.title`)}
                        description={describePermission(
                            name,
                            permissions[name],
                        )}
                        onPress={() => changePermission.run(name)}
                    />
                ))}
            </ListCard>
            {consentSubject && (
                <LocationConsentSheet
                    includesBackground={consentSubject === 'backgroundLocation'}
                    onClose={handleConsentClose}
                />
            )}
        </>
    )
}
