from typing import Protocol
from uuid import UUID

import httpx
from django.conf import settings
from django.utils.module_loading import import_string

WEBHOOK_TIMEOUT_SECONDS = 10


class SmsSender(Protocol):
    def send(self, *, message_id: UUID, mobile: str, body: str) -> None:
        """Send one SMS, or raise. A retry has the same `message_id`."""


class WebhookSmsSender:
    def send(self, *, message_id: UUID, mobile: str, body: str) -> None:
        response = httpx.post(
            settings.SMS_WEBHOOK_URL,
            json={"id": str(message_id), "to": mobile, "body": body},
            timeout=WEBHOOK_TIMEOUT_SECONDS,
        )
        response.raise_for_status()


def get_sms_sender() -> SmsSender:
    sender: SmsSender = import_string(settings.SMS_SENDER)()
    return sender
