import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { Column } from '../../components/layout'
import { SecondaryText } from '../../components/typography'
import { UserAvatar } from '../../components/UserAvatar'
import { describeEmployee, type Person } from './describeEmployee'

const AVATAR_SIZE = 96

interface PersonHeaderProps {
    readonly person: Person
    readonly children?: ReactNode
}

export function PersonHeader({ person, children }: PersonHeaderProps) {
    const { t } = useTranslation()

    return (
        <Container $gap="xs">
            <UserAvatar
                name={person.name}
                photoId={person.photo_id}
                tone="primary"
                size={AVATAR_SIZE}
            />
            <Name role="heading" variant="headlineSmall">
                {person.name}
            </Name>
            <Description variant="bodyMedium">
                {describeEmployee(person, t)}
            </Description>
            {children}
        </Container>
    )
}

const Container = styled(Column)`
    align-items: center;
    padding: ${({ theme }) => theme.spacing.sm}px 0px;
`

const Name = styled(Text)`
    margin-top: ${({ theme }) => theme.spacing.sm}px;
    text-align: center;
`

const Description = styled(SecondaryText)`
    text-align: center;
`
