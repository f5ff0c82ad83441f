import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import { CardSectionList } from '../../components/CardList'
import { SecondaryText } from '../../components/typography'
import type {
    MergedChecklistItem,
    MergedTaskItem,
} from '../../store/mergedTaskItems'
import { ChecklistRow, ReadOnlyChecklistRow } from './ChecklistRow'
import { ItemHistorySheet } from './ItemHistorySheet'
import { ItemProofSheet } from './ItemProofSheet'
import { TaskProgressCard } from './TaskProgressCard'
import { useInterruptedTick } from './useChecklistActions'

interface ChecklistProps {
    readonly taskItem: MergedTaskItem
    readonly isOwnTask: boolean
    readonly onRefresh: () => unknown
}

export function Checklist({ taskItem, isOwnTask, onRefresh }: ChecklistProps) {
    const { t } = useTranslation()
    const { checklist, replaced_checklist, due_on } = taskItem
    const [openItemId, setOpenItemId] = useState<string | null>(null)
    const openItem = [...checklist, ...replaced_checklist].find(
        ({ id }) => id === openItemId,
    )
    const closeSheet = () => setOpenItemId(null)
    const isEditable = (item: MergedChecklistItem) =>
        isOwnTask && !replaced_checklist.includes(item)
    useInterruptedTick(checklist)

    return (
        <>
            <CardSectionList<MergedChecklistItem>
                header={
                    <TaskProgressCard
                        taskItem={taskItem}
                        showsAssignee={!isOwnTask}
                    />
                }
                sections={[
                    { key: 'current', items: checklist },
                    {
                        key: 'replaced',
                        title: t('tasks.replacedItems'),
                        items: replaced_checklist,
                    },
                ]}
                getKey={(item) => item.id}
                renderItem={(item) => {
                    const ItemRow = isEditable(item)
                        ? ChecklistRow
                        : ReadOnlyChecklistRow
                    return (
                        <ItemRow
                            item={item}
                            dueOn={due_on}
                            onOpen={setOpenItemId}
                        />
                    )
                }}
                footer={
                    <Footnote variant="bodyMedium">
                        {t('tasks.assignedBy', {
                            name: taskItem.assigned_by_name,
                        })}
                    </Footnote>
                }
                onRefresh={onRefresh}
            />
            {openItem && isEditable(openItem) && (
                <ItemProofSheet item={openItem} onClose={closeSheet} />
            )}
            {openItem && !isEditable(openItem) && (
                <ItemHistorySheet
                    item={openItem}
                    assigneeName={taskItem.assignee_name}
                    onClose={closeSheet}
                />
            )}
        </>
    )
}

const Footnote = styled(SecondaryText)`
    padding: 0px ${({ theme }) => theme.spacing.xs}px;
`
