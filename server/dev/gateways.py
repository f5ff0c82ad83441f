from collections.abc import Sequence
from uuid import UUID

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.message_log import record_message
from shiftpin.notifications.push_gateway import PushData, WebSocketPushGateway


class FakePushGateway(WebSocketPushGateway):
    """Records each push, and still delivers it so that the preview shows it."""

    def send(self, *, user_id: UUID, title: str, body: str, data: PushData) -> None:
        record_message(channel="push", recipient=str(user_id), title=title, body=body)
        super().send(user_id=user_id, title=title, body=body, data=data)


class FakeSmsSender:
    def send(self, *, message_id: UUID, mobile: str, body: str) -> None:
        record_message(channel="sms", recipient=mobile, title="", body=body)


class FakeEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for email in email_messages:
            for address in email.recipients():
                record_message(
                    channel="email",
                    recipient=address,
                    title=str(email.subject),
                    body=str(email.body),
                )
        return len(email_messages)
