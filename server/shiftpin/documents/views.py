from contextlib import suppress

from django.db import transaction
from django.db.models import ProtectedError
from django_filters import rest_framework as filters

from shiftpin.companies.permissions import IsAdminOrReadOnly
from shiftpin.companies.views import CompanyModelViewSet
from shiftpin.documents.models import SiteDocument
from shiftpin.documents.serializers import SiteDocumentSerializer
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
        media_file = instance.file
        instance.delete()
        # The company can read the file while it exists. ProtectedError: another record uses it.
        with suppress(ProtectedError):
            media_file.delete()
            transaction.on_commit(lambda: media_file.file.delete(save=False), robust=True)
