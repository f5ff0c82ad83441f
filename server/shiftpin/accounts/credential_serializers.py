from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from shiftpin.accounts.codes import CODE_LENGTH
from shiftpin.accounts.fields import (
    LowercaseEmailField,
    MobileField,
    NewPasswordField,
    PasswordField,
)
from shiftpin.companies.users import get_request_user


class CodeSerializer(serializers.Serializer[None]):
    code = serializers.RegexField(
        rf"^[0-9]{{{CODE_LENGTH}}}$", error_messages={"invalid": _("Enter the 6-digit code.")}
    )


class CurrentPasswordSerializer(serializers.Serializer[None]):
    current_password = PasswordField()

    def validate_current_password(self, password: str) -> str:
        if not get_request_user(self.context["request"]).check_password(password):
            raise serializers.ValidationError(_("This isn't your password."), "wrong_password")
        return password


class PasswordResetSerializer(serializers.Serializer[None]):
    email = LowercaseEmailField()


class PasswordResetConfirmationSerializer(PasswordResetSerializer, CodeSerializer):
    password = NewPasswordField()


class PasswordChangeSerializer(CurrentPasswordSerializer):
    new_password = NewPasswordField()


class TokenSerializer(serializers.Serializer[dict[str, str]]):
    token = serializers.CharField()


class EmailChangeSerializer(CurrentPasswordSerializer):
    email = LowercaseEmailField()


class MobileChangeSerializer(serializers.Serializer[None]):
    mobile = MobileField()
