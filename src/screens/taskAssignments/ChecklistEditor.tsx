import { useController, useFieldArray, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextInput } from 'react-native-paper'

import { ToggleChip } from '../../components/FilterChip'
import { FieldFrame } from '../../components/form/FieldFrame'
import { TextField } from '../../components/form/TextField'
import { Row } from '../../components/layout'
import { ReorderableList } from '../../components/ReorderableList'
import { SectionHeader } from '../../components/SectionHeader'
import { parseChecklistLines, type AssignmentValues } from './assignmentValues'

interface ChecklistEditorProps {
    readonly control: Control<AssignmentValues>
}

interface ItemFieldsProps extends ChecklistEditorProps {
    readonly index: number
}

function ItemFields({ control, index }: ItemFieldsProps) {
    const { t } = useTranslation()
    const {
        field: { value: requiresPhoto, onChange: setRequiresPhoto },
    } = useController({ control, name: `checklist.${index}.requires_photo` })

    return (
        <>
            <TextField
                dense
                control={control}
                name={`checklist.${index}.text`}
                label={t('taskAssignments.form.itemText')}
            />
            <Row>
                <ToggleChip
                    label={t('tasks.item.photoRequired')}
                    isSelected={requiresPhoto}
                    onChange={setRequiresPhoto}
                />
            </Row>
        </>
    )
}

export function ChecklistEditor({ control }: ChecklistEditorProps) {
    const { t } = useTranslation()
    const { fields, append, move, remove } = useFieldArray({
        control,
        name: 'checklist',
    })
    const {
        field: { value: newItemText, onChange: setNewItemText },
        fieldState: { error },
    } = useController({ control, name: 'newItemText' })

    const addItems = (text: string) => {
        append(parseChecklistLines(text), { shouldFocus: false })
        setNewItemText('')
    }

    return (
        <>
            <SectionHeader
                title={t('taskAssignments.form.checklist')}
                detail={
                    fields.length > 0
                        ? t('taskAssignments.itemCount', {
                              count: fields.length,
                          })
                        : undefined
                }
            />
            <ReorderableList
                items={fields}
                getItemLabel={(_item, index) =>
                    t('taskAssignments.form.itemNumber', { number: index + 1 })
                }
                renderItem={(_item, index) => (
                    <ItemFields control={control} index={index} />
                )}
                onMove={move}
                onRemove={remove}
            />
            <FieldFrame
                helperText={t('taskAssignments.form.newItemHelp')}
                errorMessage={error?.message}
            >
                {/* A single-line input would turn the line breaks of pasted text into spaces. */}
                <TextInput
                    multiline
                    mode="outlined"
                    label={t('taskAssignments.form.newItem')}
                    aria-label={t('taskAssignments.form.newItem')}
                    value={newItemText}
                    error={error !== undefined}
                    right={
                        <TextInput.Icon
                            icon="plus"
                            accessibilityLabel={t(
                                'taskAssignments.form.addItem',
                            )}
                            onPress={() => addItems(newItemText)}
                        />
                    }
                    onChangeText={(text) =>
                        text.includes('\n')
                            ? addItems(text)
                            : setNewItemText(text)
                    }
                />
            </FieldFrame>
        </>
    )
}
