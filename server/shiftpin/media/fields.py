from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext_lazy as _

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.users import get_request_user
from shiftpin.media.models import MediaFile

PHOTO_ERROR_MESSAGES = {"does_not_exist": _("This photo can't be found. Add it again.")}


class OwnMediaField(CompanyRelatedField[MediaFile]):
    """The id of a file that the caller uploaded."""

    default_error_messages = {"does_not_exist": _("This file can't be found. Add it again.")}

    def __init__(self, *, images_only: bool = False, **kwargs: Any) -> None:
        if images_only:
            kwargs.setdefault("error_messages", PHOTO_ERROR_MESSAGES)
        super().__init__(**kwargs)
        self.images_only = images_only

    def get_queryset(self) -> QuerySet[MediaFile]:
        uploads = MediaFile.objects.filter(uploader=get_request_user(self.context["request"]))
        return uploads.filter(content_type__startswith="image/") if self.images_only else uploads
