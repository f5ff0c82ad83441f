import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CardSectionList, type CardSection } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { FilterBar, FilterChip, ToggleChip } from '../../components/FilterChip'
import { QueryState } from '../../components/QueryState'
import { SiteFilterChip } from '../../components/RecordFilterChips'
import { TabScreen } from '../../components/Screen'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { usePostKindOptions } from './postKinds'
import { PostRow } from './PostRow'
import { usePosts, type MergedPost, type PostFilters } from './usePosts'

interface FiltersProps {
    readonly filters: PostFilters
    readonly onChange: (filters: PostFilters) => void
}

/** One section for each post, so that each has its own card; the first carries `title`. */
function buildPostCards(
    title: string,
    posts: readonly MergedPost[],
): CardSection<MergedPost>[] {
    return posts.map((post, index) => ({
        key: post.id,
        title: index === 0 ? title : undefined,
        items: [post],
    }))
}

function FeedFilterBar({ filters, onChange }: FiltersProps) {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const kindOptions = usePostKindOptions()

    return (
        <FilterBar>
            <FilterChip
                label={t('feed.kind')}
                allLabel={t('feed.allKinds')}
                options={kindOptions}
                value={filters.kind}
                onChange={(kind) => onChange({ ...filters, kind })}
            />
            <SiteFilterChip
                value={filters.siteId}
                onChange={(siteId) => onChange({ ...filters, siteId })}
            />
            {isAdmin && (
                <ToggleChip
                    label={t('feed.archive.archived')}
                    isSelected={filters.isArchived ?? false}
                    onChange={(isArchived) =>
                        onChange({ ...filters, isArchived })
                    }
                />
            )}
        </FilterBar>
    )
}

function EmptyFeed({ filters, onChange }: FiltersProps) {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()

    return Object.values(filters).some(Boolean) ? (
        <EmptyState
            icon="filter-variant"
            title={t('feed.noMatches.title')}
            description={t('feed.noMatches.description')}
            action={{
                label: t('feed.noMatches.action'),
                onPress: () => onChange({}),
            }}
        />
    ) : (
        <EmptyState
            icon="bullhorn-outline"
            title={t('feed.empty.title')}
            description={t(
                isAdmin ? 'feed.empty.admin' : 'feed.empty.employee',
            )}
        />
    )
}

export default function FeedScreen() {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const [filters, setFilters] = useState<PostFilters>({})
    const postsQuery = usePosts(filters)
    const createAction = {
        icon: 'plus',
        label: t('feed.create'),
        onPress: () => router.navigate('/posts/new'),
    }

    return (
        <TabScreen
            title={t('feed.title')}
            fab={isAdmin ? createAction : undefined}
        >
            <FeedFilterBar filters={filters} onChange={setFilters} />
            <QueryState query={postsQuery}>
                {(posts) => (
                    <CardSectionList
                        sections={[
                            ...buildPostCards(
                                t('feed.needsAction'),
                                posts.filter((post) => post.needs_action),
                            ),
                            ...buildPostCards(
                                t('feed.latest'),
                                posts.filter((post) => !post.needs_action),
                            ),
                        ]}
                        getKey={(post) => post.id}
                        renderItem={(post) => <PostRow post={post} />}
                        emptyState={
                            <EmptyFeed
                                filters={filters}
                                onChange={setFilters}
                            />
                        }
                        isLoadingMore={postsQuery.isFetchingNextPage}
                        onRefresh={postsQuery.refetch}
                        onEndReached={postsQuery.fetchNextPage}
                    />
                )}
            </QueryState>
        </TabScreen>
    )
}
