import type { MediaFile } from '../../api/generated'
import type { RemoteFile } from '../../services/documentCache'

export function toRemoteFile({
    id,
    file_name,
    content_type,
    size_bytes,
}: MediaFile): RemoteFile {
    return { file_id: id, file_name, content_type, size_bytes }
}
