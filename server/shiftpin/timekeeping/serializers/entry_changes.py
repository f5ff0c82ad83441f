from rest_framework import serializers

from shiftpin.companies.fields import MAX_ID_COUNT, CompanyRelatedField
from shiftpin.companies.models import User
from shiftpin.core.serializers import InstantField
from shiftpin.sites.models import Site
from shiftpin.timekeeping.entry_reviews import BulkApprovalResult, SkippedEntry
from shiftpin.timekeeping.models import MAX_TEXT_LENGTH
from shiftpin.timekeeping.serializers.fields import JobAndTaskInputMixin


class NewTimeEntrySerializer(JobAndTaskInputMixin):
    user_id = CompanyRelatedField(source="user", queryset=User.objects.all())
    site_id = CompanyRelatedField(source="site", queryset=Site.objects.all())
    start = InstantField()
    end = InstantField()
    break_minutes = serializers.IntegerField(min_value=0, required=False)
    edit_reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    in_event_id = serializers.UUIDField(
        required=False, help_text="A refused clock-in to attach, with its clock-out."
    )


class ExpectedVersionSerializer(serializers.Serializer[None]):
    expected_updated_at = InstantField(
        required=False, help_text="The request gets 409 if the entry's updated_at differs."
    )


class TimeEntryEditSerializer(JobAndTaskInputMixin, ExpectedVersionSerializer):
    """edit_reason is required. An end closes an open entry."""

    site_id = CompanyRelatedField(source="site", queryset=Site.objects.all(), required=False)
    start = InstantField(required=False)
    end = InstantField(required=False)
    break_minutes = serializers.IntegerField(min_value=0, required=False)
    edit_reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class EntryRejectionSerializer(ExpectedVersionSerializer):
    review_comment = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class EntryReopeningSerializer(ExpectedVersionSerializer):
    edit_reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class EntryVersionSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField()
    expected_updated_at = InstantField()


class BulkApprovalSerializer(serializers.Serializer[None]):
    entries: serializers.ListSerializer[None] = serializers.ListSerializer(
        child=EntryVersionSerializer(), max_length=MAX_ID_COUNT
    )


class SkippedEntrySerializer(serializers.Serializer[SkippedEntry]):
    id = serializers.UUIDField()
    code = serializers.CharField()
    detail = serializers.CharField()


class BulkApprovalResultSerializer(serializers.Serializer[BulkApprovalResult]):
    approved_ids = serializers.ListField(child=serializers.UUIDField())
    skipped_entries = SkippedEntrySerializer(many=True)
