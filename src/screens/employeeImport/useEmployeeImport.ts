import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useImportEmployeeFileMutation } from '../../api/employeeImport'
import { getErrorMessage } from '../../api/errors'
import type { EmployeeImportResult } from '../../api/generated'
import { useDevice } from '../../context/DeviceProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'

const MAX_SIZE_MB = 2
const IMPORT_FILE = { path: 'imports/employees.csv', mimeType: 'text/csv' }
// Android file providers report a CSV file under any of these types.
const CSV_MIME_TYPES = [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/octet-stream',
]

type ImportState =
    | { readonly preview?: undefined; readonly errorMessage?: string }
    | { readonly preview: EmployeeImportResult; readonly fileName: string }

export function useEmployeeImport() {
    const { t } = useTranslation()
    const { documents, files } = useDevice()
    const showSnackbar = useSnackbar()
    const [importFile] = useImportEmployeeFileMutation()
    const [state, setState] = useState<ImportState>({})

    // The copy holds contact details, so it must not outlive the screen.
    useEffect(() => () => void files.remove(IMPORT_FILE.path), [files])

    const chooseFile = useAsyncAction(async () => {
        const pickedFile = await documents.pickDocument(CSV_MIME_TYPES)
        if (!pickedFile) {
            return
        }
        if (pickedFile.sizeBytes > MAX_SIZE_MB * 1024 * 1024) {
            setState({
                errorMessage: t('employees.import.tooLarge', {
                    limit: MAX_SIZE_MB,
                }),
            })
            return
        }
        // The previous preview must not be confirmed once its file is replaced.
        setState({})
        await files.moveIntoDocuments(pickedFile.uri, IMPORT_FILE.path)
        const { data, error } = await importFile({
            file: IMPORT_FILE,
            dry_run: true,
        })
        setState(
            data
                ? { preview: data, fileName: pickedFile.name }
                : { errorMessage: getErrorMessage(error) },
        )
    })

    const confirmImport = useAsyncAction(async () => {
        const { created_count, updated_count } = await importFile({
            file: IMPORT_FILE,
            dry_run: false,
        }).unwrap()
        showSnackbar(
            t('employees.import.done', { created_count, updated_count }),
        )
        router.dismissTo('/employees')
    })

    return { state, chooseFile, confirmImport }
}
