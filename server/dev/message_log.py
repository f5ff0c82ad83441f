"""Records sent messages in a file, which the web and worker processes share."""

import json
from typing import Literal

from django.conf import settings
from django.utils import timezone


def record_message(
    *, channel: Literal["push", "email", "sms"], recipient: str, title: str, body: str
) -> None:
    message = {
        "channel": channel,
        "recipient": recipient,
        "title": title,
        "body": body,
        "sent_at": timezone.now().isoformat(),
    }
    with settings.MESSAGE_LOG_PATH.open("ab", buffering=0) as log_file:
        log_file.write(f"{json.dumps(message)}\n".encode())


def read_messages() -> list[dict[str, str]]:
    """Return the recorded messages, newest first."""
    if not settings.MESSAGE_LOG_PATH.exists():
        return []
    # The text after the last newline is empty, or a line that is still being written.
    *lines, _ = settings.MESSAGE_LOG_PATH.read_text().split("\n")
    return [json.loads(line) for line in reversed(lines)]
