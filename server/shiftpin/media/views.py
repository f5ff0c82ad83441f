from django.db import IntegrityError
from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyScopedViewSet
from shiftpin.core.idempotency import find_replayed_record
from shiftpin.core.request_input import validate_input
from shiftpin.media.models import MediaFile
from shiftpin.media.serializers import MediaFileSerializer, MediaUploadSerializer
from shiftpin.media.uploads import store_media_file

DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Content-Security-Policy": "sandbox",
    "Vary": "Authorization",
}


class MediaFileResponse(FileResponse):
    # Each block crosses from the request's thread to the event loop; the default is 4 KB.
    block_size = 256 * 1024


class MediaViewSet(CompanyScopedViewSet[MediaFile]):
    queryset = MediaFile.objects.all()
    serializer_class = MediaFileSerializer
    parser_classes = (MultiPartParser,)

    # IdempotentCreateMixin would hold the write lock while the file is decoded and stored.
    @extend_schema(
        operation_id="uploadMedia",
        request=MediaUploadSerializer,
        responses={200: MediaFileSerializer, 201: MediaFileSerializer},
    )
    def create(self, request: Request) -> Response:
        if stored_file := self.find_stored_file():
            return Response(self.get_serializer(stored_file).data)
        upload = validate_input(request, MediaUploadSerializer)
        try:
            media_file = store_media_file(
                uploader=get_request_user(request),
                file=upload["file"],
                media_id=upload["id"],
            )
        except IntegrityError:
            if stored_file := self.find_stored_file():
                return Response(self.get_serializer(stored_file).data)
            raise
        return Response(self.get_serializer(media_file).data, status=status.HTTP_201_CREATED)

    @extend_schema(operation_id="downloadMedia", responses={(200, "*/*"): OpenApiTypes.BINARY})
    def retrieve(self, request: Request, pk: str) -> FileResponse:
        media_file = self.get_object()
        if not media_file.is_visible_to(get_request_user(request)):
            raise NotFound
        return MediaFileResponse(
            media_file.file.open("rb"),
            content_type=media_file.content_type,
            filename=media_file.file_name,
            as_attachment=not media_file.is_image,
            headers=DOWNLOAD_HEADERS,
        )

    def find_stored_file(self) -> MediaFile | None:
        return find_replayed_record(MediaFile, request=self.request, creator_field="uploader")
