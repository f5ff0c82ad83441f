import { TouchableRipple } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { useDisclosure } from '../../hooks/useDisclosure'
import { MediaImage, type MediaReference } from '../MediaImage'
import { PhotoViewer } from '../PhotoViewer'

interface SignatureImageProps {
    readonly signature: MediaReference
    readonly label: string
    readonly width?: number
    readonly height?: number
}

export function SignatureImage({
    signature,
    label,
    width,
    height = 120,
}: SignatureImageProps) {
    const viewer = useDisclosure()

    return (
        <>
            <TouchableRipple
                role="button"
                aria-label={label}
                onPress={viewer.open}
            >
                <SignatureFrame style={{ width, height }}>
                    <MediaImage
                        media={signature}
                        label={label}
                        contentFit="contain"
                        style={{ flex: 1 }}
                    />
                </SignatureFrame>
            </TouchableRipple>
            {viewer.isOpen && (
                <PhotoViewer
                    title={label}
                    photos={[signature]}
                    onClose={viewer.close}
                />
            )}
        </>
    )
}

/** White in both themes, because a signature is dark ink on white. */
export const SignatureFrame = styled.View`
    overflow: hidden;
    border: 1px solid ${({ theme }) => theme.colors.outlineVariant};
    border-radius: ${({ theme }) => theme.radius.chip}px;
    background-color: white;
`
