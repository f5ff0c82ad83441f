import math
import re
from collections.abc import Callable, Mapping
from typing import Any, TypedDict

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from shiftpin.companies.models import User
from shiftpin.media.fields import PHOTO_ERROR_MESSAGES
from shiftpin.media.ownership import get_own_images
from shiftpin.sites.models import FormField, FormFieldType, FormVersion

MAX_TEXT_ANSWER_LENGTH = 2000
DECIMAL_PATTERN = re.compile(r"[+-]?([0-9]+[.,]?[0-9]*|[.,][0-9]+)")
MAX_DECIMAL_LENGTH = 20

AnswerValue = str | float | bool


class FormAnswer(TypedDict):
    key: str
    label: str
    type: str
    value: AnswerValue | None


@extend_schema_field({"oneOf": [{"type": "string"}, {"type": "number"}, {"type": "boolean"}]})
class AnswerValueField(serializers.JSONField):
    pass


class FormAnswerSerializer(serializers.Serializer[FormAnswer]):
    """An answer with the label that was shown. A photo's `value` is a media id."""

    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        # As a class attribute, `label` would shadow that of the base class.
        return {
            "key": serializers.CharField(),
            "label": serializers.CharField(),
            "type": serializers.ChoiceField(FormFieldType.choices),
            "value": AnswerValueField(allow_null=True),
        }


def parse_text(value: object) -> str:
    return str(serializers.CharField(max_length=MAX_TEXT_ANSWER_LENGTH).run_validation(value))


def parse_number(value: object) -> float:
    if isinstance(value, float) and math.isfinite(value):
        return value
    text = str(value).strip()
    if len(text) > MAX_DECIMAL_LENGTH or not DECIMAL_PATTERN.fullmatch(text):
        raise serializers.ValidationError(_("Enter a number."))
    return float(text.replace(",", "."))


def parse_yes_no(value: object) -> bool:
    return bool(serializers.BooleanField().run_validation(value))


def parse_choice(value: object, *, choices: list[str]) -> str:
    if not isinstance(value, str) or value not in choices:
        raise serializers.ValidationError(_("Choose one of the options."), code="invalid_choice")
    return value


def parse_photo_id(value: object, *, user: User) -> str:
    media_id = serializers.UUIDField().run_validation(value)
    if not get_own_images(user).filter(id=media_id).exists():
        raise serializers.ValidationError(
            PHOTO_ERROR_MESSAGES["does_not_exist"], code="does_not_exist"
        )
    return str(media_id)


def parse_answer(*, field: FormField, value: object, user: User) -> AnswerValue | None:
    # 0 and False are answers, so only None and blank text count as missing.
    if value is None or (isinstance(value, str) and not value.strip()):
        if field["required"]:
            raise serializers.ValidationError(
                _("“%(label)s” needs an answer.") % {"label": field["label"]}, code="required"
            )
        return None
    parser_by_type: dict[str, Callable[[], AnswerValue]] = {
        FormFieldType.TEXT: lambda: parse_text(value),
        FormFieldType.NUMBER: lambda: parse_number(value),
        FormFieldType.YES_NO: lambda: parse_yes_no(value),
        FormFieldType.CHOICE: lambda: parse_choice(value, choices=field["choices"]),
        FormFieldType.PHOTO: lambda: parse_photo_id(value, user=user),
    }
    return parser_by_type[field["type"]]()


def validate_form_answers(
    *, form_version: FormVersion, answers: Mapping[str, object], user: User
) -> list[FormAnswer]:
    """Return one labelled answer for each field of `form_version`, in the form's order.

    Raises ValidationError, with `form_answers.<key>` as the attribute of each invalid answer.
    """
    fields: list[FormField] = form_version.fields
    unknown_keys = answers.keys() - {field["key"] for field in fields}
    errors: dict[str, Any] = {
        key: [_("This question is not on the form.")] for key in sorted(unknown_keys)
    }
    labelled_answers = []
    for field in fields:
        try:
            value = parse_answer(field=field, value=answers.get(field["key"]), user=user)
        except serializers.ValidationError as error:
            errors[field["key"]] = error.detail
        else:
            labelled_answers.append(
                FormAnswer(key=field["key"], label=field["label"], type=field["type"], value=value)
            )
    if errors:
        raise serializers.ValidationError({"form_answers": errors})
    return labelled_answers
