import { Image } from 'expo-image'
import { styled } from 'styled-components/native'

import appIcon from '../../../assets/icon.png'

export function AppLogo() {
    return <Logo source={appIcon} accessibilityLabel="" />
}

const Logo = styled(Image)`
    width: 96px;
    height: 96px;
    margin-bottom: ${({ theme }) => theme.spacing.sm}px;
    border-radius: ${({ theme }) => theme.radius.clockCard}px;
`
