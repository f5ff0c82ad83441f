import { useEffect, useState, type Ref } from 'react'

import { fetchBlob } from './blobs'
import { createViewableUrl } from './printing'

interface FileFrameProps {
    readonly ref?: Ref<HTMLIFrameElement>
    readonly title: string
    readonly url: string
    readonly mimeType: string
}

export function FileFrame({ ref, title, url, mimeType }: FileFrameProps) {
    const [viewableUrl, setViewableUrl] = useState<string>()

    useEffect(() => {
        void fetchBlob(url)
            .then((blob) => createViewableUrl(blob, mimeType))
            .then(setViewableUrl)
    }, [url, mimeType])

    return (
        viewableUrl && (
            <iframe
                ref={ref}
                className="document-view"
                title={title}
                src={`${viewableUrl}#toolbar=0&view=FitH`}
            />
        )
    )
}
