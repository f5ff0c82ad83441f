from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.models import User
from shiftpin.companies.users import get_request_user
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.leave.models import LeaveRequest

MAX_LEAVE_DAYS = 366


class LeaveRequestSerializer(BaseModelSerializer[LeaveRequest]):
    user_id = CompanyRelatedField(
        source="user",
        queryset=User.objects.filter(active=True),
        required=False,
        help_text="Defaults to the caller. Only an admin may name someone else.",
    )
    user_name = serializers.CharField(source="user.name", read_only=True)
    reviewer_name = serializers.CharField(source="reviewer.name", read_only=True, allow_null=True)

    class Meta:
        model = LeaveRequest
        fields = (
            "id",
            "user_id",
            "user_name",
            "type",
            "start_date",
            "end_date",
            "note",
            "status",
            "reviewer_name",
            "reviewed_at",
            "review_comment",
            "created_at",
        )
        read_only_fields = ("status", "reviewed_at", "review_comment")

    def validate_user_id(self, user: User) -> User:
        caller = get_request_user(self.context["request"])
        if user != caller and not caller.is_admin:
            raise serializers.ValidationError(_("You can only ask for your own leave."))
        return user

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        day_count = (attrs["end_date"] - attrs["start_date"]).days + 1
        if day_count < 1:
            raise serializers.ValidationError(
                {"end_date": _("The last day can't be before the first day.")}
            )
        if day_count > MAX_LEAVE_DAYS:
            raise serializers.ValidationError(
                {"end_date": _("One request can cover a year at most.")}
            )
        return attrs


class LeaveReviewSerializer(serializers.Serializer[None]):
    review_comment = serializers.CharField(max_length=1000, allow_blank=True, default="")
