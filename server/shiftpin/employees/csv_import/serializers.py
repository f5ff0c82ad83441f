from typing import Any

from django.conf import settings
from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from shiftpin.core.errors import PayloadTooLargeError
from shiftpin.employees.csv_import.plan import ImportAction, PlannedRow
from shiftpin.employees.csv_import.rows import IMPORT_FIELDS, RowError


class EmployeeImportSerializer(serializers.Serializer[None]):
    file = serializers.FileField()
    dry_run = serializers.BooleanField(default=False)

    def validate_file(self, file: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        limit_bytes = settings.UPLOAD_SIZE_LIMITS["/employees/import"]
        if len(file) > limit_bytes:
            raise PayloadTooLargeError(limit_bytes=limit_bytes)
        return file


class ImportRowSerializer(serializers.Serializer[PlannedRow]):
    row_number = serializers.IntegerField()
    action = serializers.ChoiceField(ImportAction.choices)
    name = serializers.CharField(source="user.name")
    email = serializers.EmailField(source="user.email")
    is_admin = serializers.BooleanField(source="user.is_admin")
    active = serializers.BooleanField(source="user.active")
    changed_fields = serializers.ListField(child=serializers.ChoiceField(IMPORT_FIELDS))


class ImportRowErrorSerializer(serializers.Serializer[RowError]):
    row_number = serializers.IntegerField()
    attr = serializers.ChoiceField(IMPORT_FIELDS, allow_null=True)
    detail = serializers.CharField()


class EmployeeImportResultSerializer(serializers.Serializer[dict[str, Any]]):
    created_count = serializers.IntegerField(source="plan.created_count")
    updated_count = serializers.IntegerField(source="plan.updated_count")
    unchanged_count = serializers.IntegerField(source="plan.unchanged_count")
    rows = ImportRowSerializer(source="plan.rows", many=True)
    ignored_columns = serializers.ListField(child=serializers.CharField())

    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        # As a class attribute, `errors` would shadow that of the base class.
        errors = ImportRowErrorSerializer(source="plan.errors", many=True)
        return {**super().get_fields(), "errors": errors}
