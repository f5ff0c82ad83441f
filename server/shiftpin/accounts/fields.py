from typing import Any

import phonenumbers
from django.contrib.auth.password_validation import validate_password
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from shiftpin.accounts.timezones import get_country_code_by_timezone
from shiftpin.companies.users import get_request_user

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 1024


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **kwargs)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class MobileField(serializers.CharField):
    """Returns E.164. A number with no country code is read in the company's time zone's country."""

    default_error_messages = {
        "invalid": _("Enter a full mobile number with its country code, such as +44 7700 900123.")
    }

    def to_internal_value(self, data: str) -> str:
        company = get_request_user(self.context["request"]).company
        country_code = get_country_code_by_timezone().get(company.timezone)
        try:
            number = phonenumbers.parse(super().to_internal_value(data), country_code)
        except phonenumbers.NumberParseException:
            self.fail("invalid")
        # is_valid_number would refuse number ranges that are newer than the installed metadata.
        result = phonenumbers.is_possible_number_with_reason(number)
        if result != phonenumbers.ValidationResult.IS_POSSIBLE:
            self.fail("invalid")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, write_only=True, **kwargs
        )


class NewPasswordField(PasswordField):
    default_validators = [validate_password]
