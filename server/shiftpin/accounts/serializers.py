from typing import Any

from rest_framework import serializers

from shiftpin.companies.models import Company, Role, User
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.media.fields import OwnMediaField
from shiftpin.notifications.messages import is_email_configured, is_sms_configured


class ProfileSerializer(BaseModelSerializer[User]):
    company_id = serializers.UUIDField(read_only=True)
    photo_id = OwnMediaField(source="photo", images_only=True, required=False, allow_null=True)

    class Meta:
        model = User
        read_only_fields = (
            "id",
            "role",
            "name",
            "email",
            "mobile",
            "employee_number",
            "is_subcontractor",
            "subcontractor_company",
            "active",
        )
        fields = (*read_only_fields, "company_id", "photo_id", "language")


class CompanySerializer(BaseModelSerializer[Company]):
    is_email_configured = serializers.SerializerMethodField()
    is_sms_configured = serializers.SerializerMethodField()

    class Meta:
        model = Company
        fields = (
            "id",
            "name",
            "timezone",
            "first_weekday",
            "late_grace_min",
            "always_send_shift_reminders",
            "is_email_configured",
            "is_sms_configured",
        )

    def get_is_email_configured(self, company: Company) -> bool:
        return is_email_configured()

    def get_is_sms_configured(self, company: Company) -> bool:
        return is_sms_configured()


class TimezoneListSerializer(serializers.Serializer[dict[str, list[str]]]):
    names = serializers.ListField(child=serializers.CharField())


class SignInSerializer(serializers.Serializer[None]):
    email = serializers.CharField(max_length=254)
    password = serializers.CharField(max_length=1024, trim_whitespace=False)


class SessionSerializer(serializers.Serializer[dict[str, Any]]):
    token = serializers.CharField()
    company_name = serializers.CharField(source="user.company.name")
    role = serializers.ChoiceField(source="user.role", choices=Role.choices)
    user = ProfileSerializer()
    company = CompanySerializer(source="user.company")
