import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import type { Post } from '../../api/generated'
import { Button } from '../../components/Button'
import { goBack } from '../../components/navigation/goBack'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { AttendeeList } from './AttendeeList'
import { PostAttachments } from './PostAttachments'
import { PostLoader } from './PostLoader'

// At a larger scale, display text breaks inside words at a width of 320 dp.
const MAX_TITLE_FONT_SCALE = 1.5

function Presentation({ post }: Readonly<{ post: Post }>) {
    const { t } = useTranslation()
    // A snapshot: attendees sign the revision that they heard, even if it is edited afterwards.
    const [presentedPost, setPresentedPost] = useState<Post | null>(null)

    if (presentedPost) {
        return (
            <Screen
                title={presentedPost.title}
                footer={
                    <Button mode="contained" onPress={goBack}>
                        {t('common.done')}
                    </Button>
                }
            >
                <AttendeeList post={presentedPost} />
            </Screen>
        )
    }
    return (
        <Screen
            title={t(`feed.kinds.${post.kind}`)}
            footer={
                <Button
                    mode="contained"
                    icon="draw"
                    onPress={() => setPresentedPost(post)}
                >
                    {t('feed.present.collect')}
                </Button>
            }
        >
            <ScrollContent>
                <Text
                    role="heading"
                    variant="displaySmall"
                    maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                >
                    {post.title}
                </Text>
                <Body variant="headlineSmall">{post.body}</Body>
                <PostAttachments post={post} />
            </ScrollContent>
        </Screen>
    )
}

export default function PresentTalkScreen() {
    return <PostLoader>{(post) => <Presentation post={post} />}</PostLoader>
}

const Body = styled(Text)`
    margin-bottom: ${({ theme }) => theme.spacing.md}px;
`
