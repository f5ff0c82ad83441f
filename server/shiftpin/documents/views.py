from django_filters import rest_framework as filters

from shiftpin.companies.permissions import IsAdminOrReadOnly
from shiftpin.companies.views import CompanyModelViewSet
from shiftpin.documents.models import SiteDocument
from shiftpin.documents.serializers import SiteDocumentSerializer
from shiftpin.media.deletion import delete_unused_file
from shiftpin.notifications.live_updates import PublishChangesMixin


class SiteDocumentFilterSet(filters.FilterSet):
    site_id = filters.UUIDFilter()


class SiteDocumentViewSet(PublishChangesMixin, CompanyModelViewSet[SiteDocument]):
    queryset = SiteDocument.objects.select_related("site", "file")
    serializer_class = SiteDocumentSerializer
    permission_classes = (IsAdminOrReadOnly,)
    filterset_class = SiteDocumentFilterSet
    ordering = ("title",)

    def perform_destroy(self, instance: SiteDocument) -> None:
        instance.delete()
        delete_unused_file(instance.file)
