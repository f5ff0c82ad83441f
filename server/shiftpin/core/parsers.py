import json
import math
import re
from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from django.utils.translation import gettext as _
from rest_framework.exceptions import ParseError, ValidationError
from rest_framework.parsers import JSONParser
from rest_framework.request import Request

from shiftpin.core.errors import PayloadTooLargeError

MAX_JSON_DEPTH = 16
# PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def get_body_value(request: Request, field_name: str) -> object:
    """Return one unvalidated field of the request body, or None."""
    return request.data.get(field_name) if isinstance(request.data, dict) else None


def validate_json_value(value: object, path: tuple[str, ...] = ()) -> None:
    """Refuse values that a database cannot store, including those inside free-form JSON."""
    if len(path) > MAX_JSON_DEPTH:
        raise ParseError
    if isinstance(value, dict):
        for key, item in value.items():
            if UNSTORABLE_CHARACTER.search(key):
                raise ParseError
            validate_json_value(item, (*path, key))
    elif isinstance(value, list):
        for index, item in enumerate(value):
            validate_json_value(item, (*path, str(index)))
    elif isinstance(value, float) and not math.isfinite(value):
        raise ValidationError({".".join(path): _("Enter a valid number.")})
    elif isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise ValidationError({".".join(path): _("This text has characters that can't be saved.")})


class StrictJSONParser(JSONParser):
    """Parses a JSON object of bounded size and depth."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> dict[str, Any]:
        limit_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        body = stream.read(limit_bytes + 1)
        if len(body) > limit_bytes:
            raise PayloadTooLargeError(limit_bytes=limit_bytes)
        try:
            data = json.loads(body)
        except (ValueError, RecursionError) as error:
            raise ParseError from error
        if not isinstance(data, dict):
            raise ParseError
        validate_json_value(data)
        return data
