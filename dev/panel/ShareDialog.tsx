import { useRef } from 'react'

import { FileFrame } from '../device/FileFrame'
import { shareDialog } from '../state'
import { usePreviewState } from './usePreviewState'

function showModal(dialog: HTMLDialogElement | null) {
    dialog?.showModal()
}

function closeDialog() {
    shareDialog.update({ file: null })
}

/** Stands in for the phone's share sheet, and shows what the recipient would get. */
export function ShareDialog() {
    const { file } = usePreviewState(shareDialog)
    const frameRef = useRef<HTMLIFrameElement>(null)

    if (!file) return null

    return (
        <dialog
            ref={showModal}
            className="panel share-dialog"
            aria-label="Shared file"
            onClose={closeDialog}
        >
            <header>
                <div>
                    <h2>{file.name}</h2>
                    <small>
                        On a phone, the share sheet opens with this file.
                    </small>
                </div>
                <div className="buttons">
                    {file.mimeType === 'application/pdf' ? (
                        <button
                            onClick={() =>
                                frameRef.current?.contentWindow?.print()
                            }
                        >
                            Print or save
                        </button>
                    ) : (
                        <a href={file.url} download={file.name}>
                            Download
                        </a>
                    )}
                    <button onClick={closeDialog}>Close</button>
                </div>
            </header>
            <FileFrame
                ref={frameRef}
                title={file.name}
                url={file.url}
                mimeType={file.mimeType}
            />
        </dialog>
    )
}
