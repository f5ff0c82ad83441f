import { randomUUID } from 'expo-crypto'

import type { Company } from '../../api/generated'
import type { UploadFile } from '../../api/media'
import type { Device } from '../../device/device'
import type { PageLayout } from '../../device/printing'
import { createFormatters } from '../../i18n/formatters'
import { i18n } from '../../i18n/i18n'
import { selectCompany, selectCurrentUser } from '../../store/session'
import type { AppThunk } from '../../store/types'
import { toLocalDate } from '../../utils/dates'
import { toSafeFileName } from '../../utils/fileNames'
import { getCacheDirectory } from '../documentCache'
import { copyMedia, loadImageDataUris } from './embeddedImages'
import type { PdfContext } from './layout'
import type { PdfDefinition } from './pdfDefinitions'

const A4_LAYOUT: PageLayout = { width: 595, height: 842, margin: 40 }
// File systems limit a name to 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_PART_LENGTH = 45

function buildFileName(parts: readonly string[]): string {
    const shortParts = parts.map((part) =>
        Array.from(part).slice(0, MAX_FILE_NAME_PART_LENGTH).join(''),
    )
    return toSafeFileName(`${shortParts.join(' - ')}.pdf`)
}

function createPdfContext(
    { system }: Device,
    { name, timezone }: Company,
    imageDataUris: PdfContext['imageDataUris'],
): PdfContext {
    const { formatDateWithYear, formatTime } = createFormatters({
        language: i18n.language,
        timeZone: timezone,
        uses24HourClock: system.getLocaleSettings().uses24HourClock,
    })
    return {
        companyName: name,
        formatDate: formatDateWithYear,
        formatInstant: (instant) =>
            `${formatDateWithYear(toLocalDate(instant, timezone))}, ${formatTime(instant)}`,
        imageDataUris,
    }
}

/**
 * Returns the paths for a new PDF, and deletes the PDFs of earlier days. A PDF cannot be
 * deleted when the share sheet closes, because the receiving app may not have read it yet.
 */
function allocatePdfFile({
    fileNameParts,
}: PdfDefinition): AppThunk<
    Promise<{ file: UploadFile; imageDirectory: string }>
> {
    return async (_dispatch, getState, { device: { files } }) => {
        const rootDirectory = `${getCacheDirectory(selectCurrentUser(getState()).id)}/pdfs`
        const todayDirectory = `${rootDirectory}/${toLocalDate(Date.now(), selectCompany(getState()).timezone)}`
        const expiredPaths = files
            .listFiles(rootDirectory)
            .filter((path) => !path.startsWith(todayDirectory))
        await Promise.all(expiredPaths.map(files.remove))

        const id = randomUUID()
        const path = `${todayDirectory}/${id}/${buildFileName(fileNameParts)}`
        return {
            file: { id, path, mimeType: 'application/pdf' },
            imageDirectory: `${todayDirectory}/${id}/images`,
        }
    }
}

export function buildPdf(
    definition: PdfDefinition,
): AppThunk<Promise<UploadFile>> {
    return async (dispatch, getState, { device }) => {
        const { file, imageDirectory } = await dispatch(
            allocatePdfFile(definition),
        )
        const imageDataUris = await dispatch(
            loadImageDataUris(definition, imageDirectory),
        )
        await device.files.remove(imageDirectory)

        const context = createPdfContext(
            device,
            selectCompany(getState()),
            imageDataUris,
        )
        const uri = await device.printing.printToPdf(
            definition.renderHtml(context),
            A4_LAYOUT,
        )
        await device.files.moveIntoDocuments(uri, file.path)
        return file
    }
}

/** Returns the record's stored PDF, or builds it again if there is none or it cannot be read. */
export function loadPdf(
    definition: PdfDefinition,
    pdfId: string | null,
): AppThunk<Promise<UploadFile>> {
    return async (dispatch) => {
        if (pdfId === null) {
            return dispatch(buildPdf(definition))
        }
        const { file } = await dispatch(allocatePdfFile(definition))
        try {
            await dispatch(copyMedia(pdfId, definition.localFiles, file.path))
            return file
        } catch {
            return dispatch(buildPdf(definition))
        }
    }
}
