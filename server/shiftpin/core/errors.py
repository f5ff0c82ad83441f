from django.utils.translation import gettext, gettext_lazy
from rest_framework import status
from rest_framework.exceptions import APIException

MEGABYTE = 1024 * 1024


class ConflictError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_detail = gettext_lazy("This conflicts with something that is already saved.")
    default_code = "conflict"


class PayloadTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "too_large"

    def __init__(self, *, limit_bytes: int) -> None:
        super().__init__(
            gettext("This is too large to send. The limit is %(limit_mb)d MB.")
            % {"limit_mb": limit_bytes // MEGABYTE}
        )
