from typing import Generic

from drf_spectacular.plumbing import get_lib_doc_excludes

from shiftpin.companies.views import CompanyModelViewSet, CompanyScopedViewSet
from shiftpin.core.idempotency import IdempotentCreateMixin
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.notifications.live_updates import PublishChangesMixin


def get_undocumented_classes() -> list[object]:
    """Return the base classes whose docstrings must not become API descriptions."""
    return [
        *get_lib_doc_excludes(),
        Generic,
        BaseModelSerializer,
        CompanyModelViewSet,
        CompanyScopedViewSet,
        IdempotentCreateMixin,
        PublishChangesMixin,
    ]
