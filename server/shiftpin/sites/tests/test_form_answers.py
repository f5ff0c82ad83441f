import pytest
from rest_framework.exceptions import ValidationError

from shiftpin.media.tests.factories import MediaFileFactory, PdfFileFactory
from shiftpin.sites.form_answers import validate_form_answers
from shiftpin.sites.models import FormVersion
from shiftpin.sites.tests.factories import build_form_field


def validate_answers(user, answers, **field_overrides):
    form_version = FormVersion(fields=[build_form_field(choices=["A", "B"], **field_overrides)])
    return validate_form_answers(form_version=form_version, answers=answers, user=user)


def get_error_codes(user, answers, **field_overrides):
    with pytest.raises(ValidationError) as error:
        validate_answers(user, answers, **field_overrides)
    return error.value.get_codes()["form_answers"]


def test_answer_keeps_its_label(employee):
    answers = validate_answers(employee, {"answer": "Gate 2"})

    assert answers == [{"key": "answer", "label": "Question", "type": "text", "value": "Gate 2"}]


@pytest.mark.parametrize(
    ("field_type", "value", "expected"),
    [
        ("number", 0, 0),
        ("number", -3.5, -3.5),
        ("number", "36,6", 36.6),
        ("yes_no", False, False),
        ("yes_no", "no", False),
        ("choice", "B", "B"),
    ],
)
def test_required_field_accepts_valid_answer(employee, field_type, value, expected):
    assert validate_answers(employee, {"answer": value}, type=field_type)[0]["value"] == expected


@pytest.mark.parametrize("answers", [{}, {"answer": None}, {"answer": "  "}])
def test_required_field_refuses_missing_answer(employee, answers):
    assert get_error_codes(employee, answers) == {"answer": ["required"]}


def test_missing_optional_answer_is_null(employee):
    assert validate_answers(employee, {}, required=False)[0]["value"] is None


@pytest.mark.parametrize(
    ("field_type", "value", "code"),
    [
        ("text", ["list"], "invalid"),
        pytest.param("text", "x" * 2001, "max_length", id="long_text"),
        ("number", "NaN", "invalid"),
        ("number", True, "invalid"),
        ("number", "1,000.5", "invalid"),
        pytest.param("number", 10**400, "invalid", id="overflowing_number"),
        ("yes_no", {"nested": True}, "invalid"),
        ("choice", "C", "invalid_choice"),
        ("photo", "not-a-uuid", "invalid"),
    ],
)
def test_invalid_answer_is_refused(employee, field_type, value, code):
    assert get_error_codes(employee, {"answer": value}, type=field_type) == {"answer": [code]}


def test_unknown_key_is_refused(employee):
    assert get_error_codes(employee, {"answer": "Yes", "extra": 1}) == {"extra": ["invalid"]}


def test_photo_answer_accepts_own_image(employee):
    media_id = str(MediaFileFactory(uploader=employee).id)

    assert validate_answers(employee, {"answer": media_id}, type="photo")[0]["value"] == media_id


def test_photo_answer_refuses_another_users_image(employee, other_employee):
    answers = {"answer": str(MediaFileFactory(uploader=other_employee).id)}

    assert get_error_codes(employee, answers, type="photo") == {"answer": ["does_not_exist"]}


def test_photo_answer_refuses_a_document(employee):
    answers = {"answer": str(PdfFileFactory(uploader=employee).id)}

    assert get_error_codes(employee, answers, type="photo") == {"answer": ["does_not_exist"]}
