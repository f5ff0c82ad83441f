import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { Screen } from '../../components/Screen'
import { ImportInstructions } from './ImportInstructions'
import { ImportPreview } from './ImportPreview'
import { useEmployeeImport } from './useEmployeeImport'

export default function EmployeeImportScreen() {
    const { t } = useTranslation()
    const { state, chooseFile, confirmImport } = useEmployeeImport()
    const { preview } = state
    const changeCount =
        preview?.errors.length === 0
            ? preview.created_count + preview.updated_count
            : 0

    return (
        <Screen
            title={t('employees.import.title')}
            footer={
                <>
                    {changeCount > 0 && (
                        <Button
                            mode="contained"
                            loading={confirmImport.isRunning}
                            onPress={() => confirmImport.run()}
                        >
                            {t('employees.import.confirm', {
                                count: changeCount,
                            })}
                        </Button>
                    )}
                    <Button
                        mode={changeCount > 0 ? 'text' : 'contained'}
                        loading={chooseFile.isRunning}
                        disabled={confirmImport.isRunning}
                        onPress={() => chooseFile.run()}
                    >
                        {t(
                            preview
                                ? 'employees.import.chooseAgain'
                                : 'employees.import.choose',
                        )}
                    </Button>
                </>
            }
        >
            {state.preview ? (
                <ImportPreview
                    fileName={state.fileName}
                    preview={state.preview}
                />
            ) : (
                <ImportInstructions errorMessage={state.errorMessage} />
            )}
        </Screen>
    )
}
