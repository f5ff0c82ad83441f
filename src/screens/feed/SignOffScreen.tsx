import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { useRemindPostAudienceMutation, type Post } from '../../api/generated'
import { Button, ButtonRow } from '../../components/Button'
import { Card } from '../../components/Card'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SharePdfButton } from '../../components/SharePdfButton'
import { SignatureImage } from '../../components/signature/SignatureImage'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { defineSignOffSheetPdf } from '../../services/pdf/pdfDefinitions'
import { getResponseType, partitionSignOffs } from '../../services/signOffs'
import { PostLoader } from './PostLoader'
import { SignOffProgress } from './SignOffProgress'
import { SignOffRow } from './SignOffRow'
import { useSignOffs, type MergedSignOff } from './useSignOffs'

interface SignOffButtonsProps {
    readonly post: Post
    readonly signOffs: readonly MergedSignOff[]
}

function SignatureThumbnail({ signOff }: Readonly<{ signOff: MergedSignOff }>) {
    const { t } = useTranslation()
    const { signature_id, localSignature, user_name } = signOff

    return signature_id === null ? null : (
        <SignatureImage
            signature={localSignature ?? { id: signature_id }}
            label={t('reports.signature.of', { name: user_name })}
            width={88}
            height={48}
        />
    )
}

function SignOffButtons({ post, signOffs }: SignOffButtonsProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [remindPostAudience] = useRemindPostAudienceMutation()
    const sendReminders = useAsyncAction(async () => {
        const { reminded_count } = await remindPostAudience({
            id: post.id,
        }).unwrap()
        showSnackbar(t('feed.signOffs.reminded', { count: reminded_count }))
    })
    const canRemind = post.active && signOffs.some(({ at }) => at === null)
    const localFiles = signOffs.flatMap(
        ({ localSignature }) => localSignature ?? [],
    )

    return (
        <ButtonRow>
            <Button
                mode="outlined"
                disabled={!canRemind}
                loading={sendReminders.isRunning}
                onPress={() => sendReminders.run()}
            >
                {t('feed.signOffs.remind')}
            </Button>
            <SharePdfButton
                definition={defineSignOffSheetPdf(post, signOffs, localFiles)}
            />
        </ButtonRow>
    )
}

function SignOffSheet({ post }: Readonly<{ post: Post }>) {
    const { t } = useTranslation()
    const { query, signOffs } = useSignOffs(post.id)
    const { completed, pending } = partitionSignOffs(signOffs)
    const responseType = getResponseType(post)

    return (
        <Screen
            title={t('feed.signOffs.title')}
            footer={
                query.data && <SignOffButtons post={post} signOffs={signOffs} />
            }
        >
            <QueryState query={query}>
                {() => (
                    <CardSectionList
                        header={
                            <Card>
                                <Text variant="titleLarge">{post.title}</Text>
                                <SignOffProgress
                                    post={post}
                                    signOffs={signOffs}
                                />
                            </Card>
                        }
                        sections={[
                            {
                                key: 'pending',
                                title: t(`feed.${responseType}.pending`),
                                items: pending,
                            },
                            {
                                key: 'completed',
                                title: t(`feed.${responseType}.completed`),
                                items: completed,
                            },
                        ]}
                        getKey={(signOff) => signOff.user_id}
                        renderItem={(signOff) => (
                            <SignOffRow
                                post={post}
                                signOff={signOff}
                                trailing={
                                    <SignatureThumbnail signOff={signOff} />
                                }
                            />
                        )}
                        emptyState={
                            <EmptyState
                                icon="account-group-outline"
                                title={t('feed.signOffs.empty.title')}
                                description={t(
                                    'feed.signOffs.empty.description',
                                )}
                            />
                        }
                        onRefresh={query.refetch}
                    />
                )}
            </QueryState>
        </Screen>
    )
}

export default function SignOffScreen() {
    return <PostLoader>{(post) => <SignOffSheet post={post} />}</PostLoader>
}
