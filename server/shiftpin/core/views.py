from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """Answer 204, which a Wi-Fi login page does not."""
        return Response(status=status.HTTP_204_NO_CONTENT)
