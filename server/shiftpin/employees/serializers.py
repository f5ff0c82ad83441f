from collections.abc import Mapping
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field, extend_schema_serializer
from rest_framework import serializers

from shiftpin.accounts.fields import LowercaseEmailField, MobileField, NewPasswordField
from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.models import User
from shiftpin.companies.users import get_request_user
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.core.time import get_local_today
from shiftpin.employees.employees import create_employee, update_employee
from shiftpin.employees.models import Licence, LicenceStatus
from shiftpin.media.fields import OwnMediaField
from shiftpin.media.serializers import MediaFileSerializer
from shiftpin.media.sharing import share_with_user
from shiftpin.scheduling.models import Shift
from shiftpin.timekeeping.models import TimeEntry, TimeEntryStatus

PUBLIC_FIELDS = (
    "id",
    "name",
    "role",
    "photo_id",
    "is_subcontractor",
    "subcontractor_company",
    "active",
)
PRIVATE_FIELDS = ("email", "mobile", "employee_number", "last_synced_at")


def can_read_private_fields(context: Mapping[str, Any], *, owner: User) -> bool:
    caller = get_request_user(context["request"])
    return caller.is_admin or caller == owner


class EmployeeSerializer(BaseModelSerializer[User]):
    """Contact details are null, except for the person and admins."""

    photo_id = serializers.UUIDField(allow_null=True)
    email = serializers.EmailField(allow_null=True)
    mobile = serializers.CharField(allow_null=True)
    employee_number = serializers.CharField(allow_null=True)

    class Meta:
        model = User
        fields = (*PUBLIC_FIELDS, *PRIVATE_FIELDS)

    def to_representation(self, instance: User) -> dict[str, Any]:
        data = super().to_representation(instance)
        if can_read_private_fields(self.context, owner=instance):
            return data
        return data | dict.fromkeys(PRIVATE_FIELDS)


@extend_schema_serializer(component_name="Employee")
class EmployeeWriteSerializer(BaseModelSerializer[User]):
    """A new employee without `password` is emailed how to set one."""

    email = LowercaseEmailField()
    mobile = MobileField(required=False, allow_blank=True)
    password = NewPasswordField(required=False)

    class Meta:
        model = User
        fields = (
            "name",
            "email",
            "role",
            "mobile",
            "password",
            "employee_number",
            "is_subcontractor",
            "subcontractor_company",
            "active",
        )

    @property
    def caller(self) -> User:
        return get_request_user(self.context["request"])

    def get_other_users(self) -> QuerySet[User]:
        users = User.objects.all()
        return users.exclude(id=self.instance.id) if isinstance(self.instance, User) else users

    def validate_email(self, email: str) -> str:
        if self.instance == self.caller and email != self.caller.email:
            raise serializers.ValidationError(_("Change your own email address in Profile."))
        if self.get_other_users().filter(email=email).exists():
            raise serializers.ValidationError(_("This email address is already in use."), "unique")
        return email

    def validate_password(self, password: str) -> str:
        if self.instance == self.caller:
            raise serializers.ValidationError(_("Change your own password in Profile."))
        return password

    def validate_employee_number(self, employee_number: str) -> str:
        colleagues = self.get_other_users().filter(company=self.caller.company_id)
        if employee_number and (
            holder := colleagues.filter(employee_number=employee_number).first()
        ):
            raise serializers.ValidationError(
                _("%(name)s already has this employee number.") % {"name": holder.name}, "unique"
            )
        return employee_number

    def create(self, validated_data: dict[str, Any]) -> User:
        password = validated_data.pop("password", None)
        return create_employee(admin=self.caller, values=validated_data, password=password)

    def update(self, instance: User, validated_data: dict[str, Any]) -> User:
        password = validated_data.pop("password", None)
        update_employee(user=instance, values=validated_data, password=password)
        return instance

    def to_representation(self, instance: User) -> dict[str, Any]:
        return EmployeeSerializer(instance, context=self.context).data


class OpenTimeEntrySerializer(BaseModelSerializer[TimeEntry]):
    site_name = serializers.CharField(source="site.name")

    class Meta:
        model = TimeEntry
        fields = ("id", "start", "site_name")


class DeactivationPreviewSerializer(BaseModelSerializer[User]):
    future_shift_count = serializers.SerializerMethodField()
    open_time_entry = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = ("future_shift_count", "open_time_entry", "last_synced_at")

    def get_future_shift_count(self, user: User) -> int:
        return Shift.objects.active().filter(user=user, start__gt=timezone.now()).count()

    @extend_schema_field(OpenTimeEntrySerializer(allow_null=True))
    def get_open_time_entry(self, user: User) -> dict[str, Any] | None:
        entry = TimeEntry.objects.filter(user=user, status=TimeEntryStatus.OPEN).first()
        return OpenTimeEntrySerializer(entry).data if entry else None


class LicenceSerializer(BaseModelSerializer[Licence]):
    """The scan is null, except for the holder and admins."""

    user_id = CompanyRelatedField(source="user", queryset=User.objects.all())
    user_name = serializers.CharField(source="user.name", read_only=True)
    scan_id = OwnMediaField(source="scan", required=False, allow_null=True)
    scan = MediaFileSerializer(read_only=True, allow_null=True)
    status = serializers.SerializerMethodField()

    class Meta:
        model = Licence
        fields = (
            "id",
            "user_id",
            "user_name",
            "title",
            "number",
            "expires_on",
            "status",
            "scan_id",
            "scan",
        )

    @extend_schema_field(serializers.ChoiceField(LicenceStatus.choices))
    def get_status(self, licence: Licence) -> str:
        company = get_request_user(self.context["request"]).company
        return licence.get_status(get_local_today(company.zone_info))

    def validate_user_id(self, user: User) -> User:
        # The previous holder would keep access to the scan.
        if isinstance(self.instance, Licence) and self.instance.user_id != user.id:
            raise serializers.ValidationError(_("A licence can't be moved to someone else."))
        return user

    def update(self, instance: Licence, validated_data: dict[str, Any]) -> Licence:
        if validated_data.get("expires_on", instance.expires_on) != instance.expires_on:
            instance.notified_days_ahead = None
        return super().update(instance, validated_data)

    def save(self, **kwargs: Any) -> Licence:
        licence = super().save(**kwargs)
        if licence.scan:
            share_with_user([licence.scan], user=licence.user)
        return licence

    def to_representation(self, instance: Licence) -> dict[str, Any]:
        data = super().to_representation(instance)
        if can_read_private_fields(self.context, owner=instance.user):
            return data
        return data | {"scan_id": None, "scan": None}
