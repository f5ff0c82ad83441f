"""Reads the operations from openapi.yaml, and builds a well-formed request for any of them."""

import uuid
from dataclasses import dataclass
from urllib.parse import urlencode

import yaml
from django.apps import apps
from django.core.files.uploadedfile import SimpleUploadedFile

from config.base_settings import SERVER_DIRECTORY

OPENAPI_DOCUMENT = yaml.load((SERVER_DIRECTORY / "openapi.yaml").read_text(), yaml.CSafeLoader)

MODEL_LABEL_BY_FIELD = {
    field_name: model_label
    for model_label, field_names in {
        "checklists.ChecklistItem": ["checklist_item_id"],
        "checklists.TaskAssignment": ["assignment_id"],
        "companies.User": ["assignee_id", "author_id", "manager_id", "reporter_id", "user_id"],
        "leave.LeaveRequest": ["leave_request_id"],
        "media.MediaFile": [
            "attachment_id",
            "file_id",
            "pdf_id",
            "photo_id",
            "scan_id",
            "signature_id",
        ],
        "posts.Post": ["post_id"],
        "scheduling.Shift": ["shift_id"],
        "sites.Form": ["form_id"],
        "sites.FormVersion": ["form_version_id"],
        "sites.Job": ["job_id"],
        "sites.JobTask": ["task_id"],
        "sites.Site": ["site_id"],
        "timekeeping.ClockEvent": ["in_event_id"],
    }.items()
    for field_name in field_names
}
VALUE_BY_FORMAT = {
    "date": "2026-12-08",
    "date-time": "2026-12-08T09:00:00Z",
    "email": "new@example.com",
    "time-local": "09:00",
}


def find_demo_id(field_name):
    """Return the id of a demo record for a reference such as `site_id` or `site_ids`, or None."""
    singular_name = field_name.removesuffix("s")
    if not singular_name.endswith("_id"):
        return None
    model = apps.get_model(MODEL_LABEL_BY_FIELD[singular_name])
    # The demo company's records are older than any that a test creates.
    ordering = "created_at" if hasattr(model, "created_at") else "id"
    return str(model.objects.earliest(ordering).id)


def resolve_schema(schema):
    if "allOf" in schema:
        return resolve_schema(schema["allOf"][0])
    if "$ref" in schema:
        return OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def build_value(field_name, schema):
    """Return a value of `schema` whose references name demo records."""
    match resolve_schema(schema):
        case {"properties": properties} as object_schema:
            return {
                name: build_value(name, property_schema)
                for name, property_schema in properties.items()
                if name in object_schema.get("required", [])
            }
        case {"type": "array", "items": item_schema}:
            return [build_value(field_name, item_schema)]
        case {"enum": [first_value, *_]}:
            return first_value
        case {"format": "uuid"}:
            return find_demo_id(field_name) or str(uuid.uuid4())
        case {"format": "binary"}:
            return SimpleUploadedFile("file.csv", b"name,email")
        case {"type": "string"} as string_schema:
            return VALUE_BY_FORMAT.get(string_schema.get("format"), "Text")
        case other_schema:
            return other_schema.get("minimum", 1)


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return self.definition["operationId"]

    @property
    def is_public(self):
        return not self.definition.get("security")

    @property
    def has_record_id(self):
        return "{id}" in self.path

    @property
    def query_parameters(self):
        return [item for item in self.definition.get("parameters", []) if item["in"] == "query"]

    @property
    def body_content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    @property
    def body_schema(self):
        schemas = [resolve_schema(content["schema"]) for content in self.body_content.values()]
        return schemas[0] if schemas else {"properties": {}}

    def send_request(self, client, *, record_id=None, query=None, body=None):
        """Send the required parameters and fields, plus `query` and `body`."""
        required_query = {
            parameter["name"]: build_value(parameter["name"], parameter["schema"])
            for parameter in self.query_parameters
            if parameter.get("required")
        }
        path = self.path.format(id=record_id or uuid.uuid4())
        url = f"{path}?{urlencode(required_query | (query or {}))}"
        if self.method == "get":
            return client.get(url)
        return getattr(client, self.method)(
            url,
            build_value("", self.body_schema) | (body or {}),
            format="multipart" if "multipart/form-data" in self.body_content else "json",
        )


OPERATIONS = [
    Operation(method, path, definition)
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in path_item.items()
]
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if not operation.is_public]
RECORD_OPERATIONS = [operation for operation in OPERATIONS if operation.has_record_id]
COLLECTION_READS = [
    operation
    for operation in OPERATIONS
    if operation.method == "get" and not operation.has_record_id
]
