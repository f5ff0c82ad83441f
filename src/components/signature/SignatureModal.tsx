import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { getErrorMessage } from '../../api/errors'
import type { UploadFile } from '../../api/media'
import { useDevice } from '../../context/DeviceProvider'
import type { SignaturePadHandle } from '../../device/signature'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { Button, ButtonRow } from '../Button'
import { FieldFrame } from '../form/FieldFrame'
import { FullScreenModal } from '../FullScreenModal'
import { Column } from '../layout'
import { SecondaryText } from '../typography'
import { SignatureFrame } from './SignatureImage'

const PAD_HEIGHT = 240

interface SignatureModalProps {
    readonly signerName: string
    /** What the person confirms by signing. */
    readonly statement: string
    /** If it rejects, the modal stays open with the drawing and shows the error. */
    readonly onSign: (signature: UploadFile) => unknown
    readonly onClose: () => void
}

/** The pad has a screen of its own because a scrolling parent would take over its strokes. */
export function SignatureModal({
    signerName,
    statement,
    onSign,
    onClose,
}: SignatureModalProps) {
    const { t } = useTranslation()
    const {
        files,
        signature: { SignaturePad },
    } = useDevice()
    const padRef = useRef<SignaturePadHandle>(null)
    const [errorMessage, setErrorMessage] = useState<string>()

    const saveSignature = async () => {
        const pngBase64 = await padRef.current?.readPngBase64()
        if (!pngBase64) {
            setErrorMessage(t('reports.signature.empty'))
            return
        }
        const id = randomUUID()
        const path = `signatures/${id}.png`
        await files.writeBase64(path, pngBase64)
        await onSign({ id, path, mimeType: 'image/png' })
        onClose()
    }
    const confirmSignature = useAsyncAction(() =>
        saveSignature().catch((error: unknown) =>
            setErrorMessage(getErrorMessage(error)),
        ),
    )

    return (
        <FullScreenModal title={t('reports.signature.label')} onClose={onClose}>
            <Content $gap="lg">
                <ScrollView>
                    <Column $gap="sm">
                        <Text variant="headlineMedium">{signerName}</Text>
                        <SecondaryText variant="bodyLarge">
                            {statement}
                        </SecondaryText>
                    </Column>
                </ScrollView>
                <FieldFrame
                    helperText={t('reports.signature.hint')}
                    errorMessage={errorMessage}
                >
                    <SignatureFrame style={{ height: PAD_HEIGHT }}>
                        <SignaturePad
                            ref={padRef}
                            accessibilityLabel={t('reports.signature.pad')}
                            onStrokeEnd={() => setErrorMessage(undefined)}
                        />
                    </SignatureFrame>
                </FieldFrame>
                <ButtonRow>
                    <Button
                        mode="outlined"
                        onPress={() => padRef.current?.clear()}
                    >
                        {t('reports.signature.clear')}
                    </Button>
                    <Button
                        mode="contained"
                        loading={confirmSignature.isRunning}
                        onPress={() => confirmSignature.run()}
                    >
                        {t('reports.signature.confirm')}
                    </Button>
                </ButtonRow>
            </Content>
        </FullScreenModal>
    )
}

const Content = styled(Column)`
    flex: 1;
    padding: ${({ theme }) => theme.spacing.lg}px;
`
