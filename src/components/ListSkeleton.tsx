import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import { Card } from './Card'
import { Fill, Row } from './layout'

const TITLE_WIDTHS = [70, 55, 80, 60]

export function ListSkeleton() {
    const { t } = useTranslation()

    return (
        <Container
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
        >
            {TITLE_WIDTHS.map((widthPercent) => (
                <Row key={widthPercent} $gap="md">
                    <AvatarPlaceholder />
                    <Fill>
                        <TextPlaceholder $widthPercent={widthPercent} />
                        <TextPlaceholder $widthPercent={widthPercent / 2} />
                    </Fill>
                </Row>
            ))}
        </Container>
    )
}

const Container = styled(Card)`
    gap: ${({ theme }) => theme.spacing.xl}px;
`

const AvatarPlaceholder = styled.View`
    width: 40px;
    height: 40px;
    border-radius: 20px;
    background-color: ${({ theme }) => theme.colors.elevation.level5};
`

const TextPlaceholder = styled(AvatarPlaceholder)<{
    readonly $widthPercent: number
}>`
    width: ${({ $widthPercent }) => $widthPercent}%;
    height: 12px;
    margin: ${({ theme }) => theme.spacing.xs}px 0px;
`
