from django_filters import rest_framework as filters

from shiftpin.companies.permissions import IsAdminOrReadOnly
from shiftpin.companies.views import CompanyModelViewSet, ModelT
from shiftpin.notifications.live_updates import PublishChangesMixin
from shiftpin.sites.models import Form, Job, JobTask, Site
from shiftpin.sites.serializers import (
    FormSerializer,
    JobSerializer,
    JobTaskSerializer,
    SiteSerializer,
)


class ActiveFilterSet(filters.FilterSet):
    active = filters.BooleanFilter()


class JobFilterSet(ActiveFilterSet):
    site_id = filters.UUIDFilter()


class JobTaskFilterSet(ActiveFilterSet):
    job_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter(field_name="job__site_id")


class ArchivableViewSet(PublishChangesMixin, CompanyModelViewSet[ModelT]):
    """Queued clock events may refer to these records, so `active: false` replaces deletion."""

    permission_classes = (IsAdminOrReadOnly,)
    http_method_names = ["get", "head", "post", "patch"]
    filterset_class = ActiveFilterSet
    ordering = ("name",)


class SiteViewSet(ArchivableViewSet[Site]):
    queryset = Site.objects.prefetch_related("managers")
    serializer_class = SiteSerializer
    related_resources = ("jobs", "forms", "shifts")


class JobViewSet(ArchivableViewSet[Job]):
    queryset = Job.objects.select_related("site")
    serializer_class = JobSerializer
    filterset_class = JobFilterSet
    related_resources = ("shifts",)


class JobTaskViewSet(ArchivableViewSet[JobTask]):
    queryset = JobTask.objects.all()
    serializer_class = JobTaskSerializer
    filterset_class = JobTaskFilterSet


class FormViewSet(ArchivableViewSet[Form]):
    queryset = Form.objects.prefetch_related("current_version", "sites")
    serializer_class = FormSerializer
    related_resources = ("sites",)
