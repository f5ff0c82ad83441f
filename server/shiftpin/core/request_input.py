from typing import Any

from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.serializers import Serializer


def validate_input(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    """Return the validated query parameters of a read, or the validated body of a write."""
    data = request.query_params if request.method in SAFE_METHODS else request.data
    serializer = serializer_class(data=data, context={"request": request})
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
