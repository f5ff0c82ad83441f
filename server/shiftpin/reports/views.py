from typing import Any

from django.db.models import Prefetch
from django.shortcuts import get_object_or_404
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from shiftpin.companies.filters import DateRangeFilterSet
from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyScopedViewSet
from shiftpin.core.idempotency import IdempotentCreateMixin
from shiftpin.core.request_input import validate_input
from shiftpin.reports.combined_reports import attach_pdf
from shiftpin.reports.models import CombinedReport, DailyReport
from shiftpin.reports.serializers import (
    CombinedReportPdfSerializer,
    CombinedReportSerializer,
    CombineStatusSerializer,
    DailyReportSerializer,
    SiteDateSerializer,
)
from shiftpin.reports.subcontractors import find_missing_subcontractors
from shiftpin.sites.models import Site

DAILY_REPORTS = DailyReport.objects.select_related("site").prefetch_related("photo_links")
COMBINED_REPORTS = CombinedReport.objects.select_related("site", "created_by").prefetch_related(
    Prefetch("reports", DAILY_REPORTS)
)


class ReportFilterSet(DateRangeFilterSet):
    date_field = "date"

    site_id = filters.UUIDFilter()


class DailyReportFilterSet(ReportFilterSet):
    author_id = filters.UUIDFilter()


class DailyReportViewSet(
    IdempotentCreateMixin,
    mixins.ListModelMixin,
    mixins.RetrieveModelMixin,
    CompanyScopedViewSet[DailyReport],
):
    queryset = DAILY_REPORTS
    serializer_class = DailyReportSerializer
    filterset_class = DailyReportFilterSet
    ordering = ("-date", "-created_at")
    owner_field = "author"
    creator_field = "author"

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        author = get_request_user(self.request)
        serializer.save(company=author.company, author=author)

    @extend_schema(parameters=[SiteDateSerializer], responses=CombineStatusSerializer)
    @action(detail=False, url_path="combine-status", permission_classes=[IsAdmin])
    def get_combine_status(self, request: Request) -> Response:
        """Which subcontractors have reported for a site and date, and what is already combined."""
        query = validate_input(request, SiteDateSerializer)
        company_id = get_request_user(request).company_id
        site = get_object_or_404(Site, company_id=company_id, id=query["site_id"])
        date = query["date"]
        status = {
            "reports": self.get_queryset().filter(site=site, date=date, is_subcontractor=True),
            "missing_subcontractors": find_missing_subcontractors(site=site, report_date=date),
            "combined_reports": COMBINED_REPORTS.filter(site=site, date=date).order_by(
                "supplement_number"
            ),
        }
        return Response(CombineStatusSerializer(status).data)


class CombinedReportViewSet(
    IdempotentCreateMixin,
    mixins.ListModelMixin,
    mixins.RetrieveModelMixin,
    CompanyScopedViewSet[CombinedReport],
):
    queryset = COMBINED_REPORTS
    serializer_class = CombinedReportSerializer
    permission_classes = (IsAdmin,)
    filterset_class = ReportFilterSet
    ordering = ("-date", "-created_at")
    creator_field = "created_by"

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        combined_report = serializer.save()
        serializer.instance = self.get_queryset().get(id=combined_report.id)

    @extend_schema(request=CombinedReportPdfSerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        """Store the PDF that the app built from the combined report."""
        combined_report = self.get_object()
        change = validate_input(request, CombinedReportPdfSerializer)
        attach_pdf(combined_report=combined_report, pdf=change["pdf"])
        return Response(self.get_serializer(combined_report).data)
