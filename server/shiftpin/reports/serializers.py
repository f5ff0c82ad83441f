from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.users import get_request_user
from shiftpin.core.serializers import BaseModelSerializer, CalendarDateField
from shiftpin.media.fields import OwnMediaField
from shiftpin.media.links import MAX_LINK_COUNT
from shiftpin.media.models import MediaFile
from shiftpin.media.signatures import SignatureField
from shiftpin.reports.combined_reports import combine_reports
from shiftpin.reports.daily_reports import record_daily_report
from shiftpin.reports.models import CombinedReport, DailyReport
from shiftpin.sites.models import Site


def validate_pdf(media_file: MediaFile) -> None:
    if media_file.content_type != "application/pdf":
        raise serializers.ValidationError(_("This file isn't a PDF."))


class DailyReportSerializer(BaseModelSerializer[DailyReport]):
    id = serializers.UUIDField()
    site_id = CompanyRelatedField[Site](source="site", queryset=Site.objects.all())
    site_name = serializers.CharField(source="site.name", read_only=True)
    author_id = serializers.UUIDField(read_only=True)
    photo_ids = OwnMediaField(
        source="photos", images_only=True, many=True, max_length=MAX_LINK_COUNT, required=False
    )
    signature_id = SignatureField(source="signature")
    pdf_id = OwnMediaField(source="pdf", validators=[validate_pdf], required=False, allow_null=True)
    combined_into_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = DailyReport
        fields = (
            "id",
            "site_id",
            "site_name",
            "date",
            "author_id",
            "author_name",
            "is_subcontractor",
            "subcontractor_company",
            "notes",
            "headcount",
            "photo_ids",
            "signature_id",
            "signed_at",
            "pdf_id",
            "combined_into_id",
            "created_at",
        )

    def create(self, validated_data: dict[str, Any]) -> DailyReport:
        photos = validated_data.pop("photos", [])
        report = DailyReport(**validated_data)
        record_daily_report(report=report, photos=photos)
        return report


class CombinedReportSerializer(BaseModelSerializer[CombinedReport]):
    id = serializers.UUIDField()
    site_id = CompanyRelatedField[Site](source="site", queryset=Site.objects.all())
    site_name = serializers.CharField(source="site.name", read_only=True)
    created_by_name = serializers.CharField(source="created_by.name", read_only=True)
    report_ids = CompanyRelatedField[DailyReport](source="reports", many=True, read_only=True)
    reports = DailyReportSerializer(many=True, read_only=True)
    pdf_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = CombinedReport
        fields = (
            "id",
            "site_id",
            "site_name",
            "date",
            "supplement_number",
            "report_ids",
            "reports",
            "pdf_id",
            "created_by_name",
            "created_at",
        )
        read_only_fields = ("supplement_number",)

    def create(self, validated_data: dict[str, Any]) -> CombinedReport:
        return combine_reports(
            combined_report_id=validated_data["id"],
            site=validated_data["site"],
            report_date=validated_data["date"],
            admin=get_request_user(self.context["request"]),
        )


class CombinedReportPdfSerializer(serializers.Serializer[None]):
    pdf_id = OwnMediaField(source="pdf", validators=[validate_pdf])


class SiteDateSerializer(serializers.Serializer[None]):
    site_id = serializers.UUIDField()
    date = CalendarDateField()


class MissingSubcontractorSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()
    user_name = serializers.CharField()
    subcontractor_company = serializers.CharField()
    last_report_date = serializers.DateField(
        allow_null=True, help_text="The last report for this site in the 30 days before the date."
    )


class CombineStatusSerializer(serializers.Serializer[Any]):
    reports = DailyReportSerializer(many=True)
    missing_subcontractors = MissingSubcontractorSerializer(many=True)
    combined_reports = CombinedReportSerializer(many=True)
