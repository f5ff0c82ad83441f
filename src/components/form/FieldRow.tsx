import { Children, type PropsWithChildren } from 'react'
import { styled } from 'styled-components/native'

import { useIsLargeText } from '../../hooks/useIsLargeText'
import { Column, Fill, Row } from '../layout'

/** Fields of equal width side by side, such as a start and an end time. */
export function FieldRow({ children }: Readonly<PropsWithChildren>) {
    const isLargeText = useIsLargeText()

    if (isLargeText) {
        return <Column>{children}</Column>
    }
    return (
        <Container>
            {Children.map(children, (child) => (
                <Fill>{child}</Fill>
            ))}
        </Container>
    )
}

const Container = styled(Row)`
    align-items: flex-start;
`
