from collections.abc import Iterable

from shiftpin.companies.models import User
from shiftpin.core.transactions import write_transaction
from shiftpin.media.models import MediaFile


@write_transaction()
def share_with_company(media_files: Iterable[MediaFile]) -> None:
    media_ids = [media_file.id for media_file in media_files]
    MediaFile.objects.filter(id__in=media_ids).update(is_shared_with_company=True)


@write_transaction()
def share_with_user(media_files: Iterable[MediaFile], *, user: User) -> None:
    for media_file in media_files:
        media_file.shared_with.add(user)
