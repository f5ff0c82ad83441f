"""Conventions of openapi.yaml, from which the app's API client is generated."""

from collections.abc import Iterator
from typing import Any

from drf_spectacular.openapi import AutoSchema
from inflection import camelize, singularize

Schema = dict[str, Any]

CRUD_ACTIONS = {"list", "retrieve", "create", "update", "partial_update", "destroy"}
VERB_BY_METHOD = {"GET": "get", "POST": "create", "PATCH": "update", "DELETE": "delete"}
LOCAL_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$"

ERROR_RESPONSE_SCHEMA = {
    "type": "object",
    "required": ["type", "errors"],
    "properties": {
        "type": {"type": "string", "enum": ["validation_error", "client_error", "server_error"]},
        "errors": {
            "type": "array",
            "items": {
                "type": "object",
                "required": ["code", "detail", "attr"],
                "properties": {
                    "code": {"type": "string"},
                    "detail": {"type": "string"},
                    "attr": {"type": "string", "nullable": True},
                },
            },
        },
    },
}


class ResourceAutoSchema(AutoSchema):
    def get_operation_id(self) -> str:
        """Return verb + noun: `listShifts`, `updateShift`, or a custom action's method name."""
        action = getattr(self.view, "action", None)
        segments = [segment for segment in self.path.split("/") if segment and "{" not in segment]
        noun = "_".join(segments).replace("-", "_")
        if action and action not in CRUD_ACTIONS:
            name = action
        elif self.method == "GET" and self._is_list_view():
            name = f"list_{noun}"
        else:
            name = f"{VERB_BY_METHOD[self.method]}_{singularize(noun)}"
        return camelize(name, uppercase_first_letter=False)

    def get_operation(self, *args: Any, **kwargs: Any) -> Schema | None:
        operation = super().get_operation(*args, **kwargs)
        is_idempotent_create = hasattr(self.view, "build_replay_response")
        if operation and is_idempotent_create and "201" in operation["responses"]:
            responses = operation["responses"]
            responses["200"] = {**responses["201"], "description": "The id is already stored."}
        return operation


def iterate_objects(node: object) -> Iterator[Schema]:
    if isinstance(node, dict):
        yield node
        yield from iterate_objects(list(node.values()))
    elif isinstance(node, list):
        for item in node:
            yield from iterate_objects(item)


def iterate_operations(document: Schema) -> Iterator[Schema]:
    for path_item in document["paths"].values():
        yield from path_item.values()


def find_component_names(node: object) -> set[str]:
    return {item["$ref"].rpartition("/")[2] for item in iterate_objects(node) if "$ref" in item}


def require_response_fields(result: Schema, **kwargs: object) -> Schema:
    """Mark every response field as required; a field with a default is optional only as input."""
    components = result["components"]["schemas"]
    pending_names = find_component_names(
        [operation["responses"] for operation in iterate_operations(result)]
    )
    visited_names = set()
    while pending_names:
        name = pending_names.pop()
        visited_names.add(name)
        component = components[name]
        if "properties" in component:
            component["required"] = sorted(component["properties"])
        pending_names |= find_component_names(component) - visited_names
    return result


def remove_access_markers(result: Schema, **kwargs: object) -> Schema:
    """Drop readOnly and writeOnly, which would split each generated type in three.

    Requests and responses already have separate components.
    """
    for item in iterate_objects(result["components"]["schemas"]):
        item.pop("readOnly", None)
        item.pop("writeOnly", None)
    return result


def describe_local_times(result: Schema, **kwargs: object) -> Schema:
    """Replace the `time` format, which requires an offset that a wall-clock time does not have."""
    for item in iterate_objects(result["components"]["schemas"]):
        if item.get("format") == "time":
            item.update(format="time-local", pattern=LOCAL_TIME_PATTERN)
    return result


def add_error_responses(result: Schema, **kwargs: object) -> Schema:
    result["components"]["schemas"]["ErrorResponse"] = ERROR_RESPONSE_SCHEMA
    error_content = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}
    result["components"]["responses"] = {
        "Error": {"description": "The request was refused.", "content": error_content}
    }
    for operation in iterate_operations(result):
        operation["responses"]["4XX"] = {"$ref": "#/components/responses/Error"}
    return result
