"""Unauthenticated routes for the preview panel and end-to-end tests; absent in production."""

import json

from django.core.exceptions import ValidationError
from django.http import HttpRequest, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_GET, require_POST

from dev.message_log import read_messages
from shiftpin.companies.provisioning import create_company

MAX_MESSAGE_COUNT = 200


@require_GET
def list_messages(request: HttpRequest) -> JsonResponse:
    """List sent pushes, emails and texts, newest first; filter by `channel` and `recipient`."""
    messages = read_messages()
    for field_name in ("channel", "recipient"):
        if expected_value := request.GET.get(field_name):
            messages = [message for message in messages if message[field_name] == expected_value]
    return JsonResponse({"results": messages[:MAX_MESSAGE_COUNT]})


@csrf_exempt
@require_POST
def create_test_company(request: HttpRequest) -> JsonResponse:
    """Do what `manage.py create_company` does, without the cost of starting a process."""
    try:
        admin = create_company(**json.loads(request.body))
    except (TypeError, ValueError, ValidationError) as error:
        return JsonResponse({"detail": str(error)}, status=400)
    return JsonResponse({"company_id": admin.company_id, "admin_id": admin.id}, status=201)
