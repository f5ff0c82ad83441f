import re

from shiftpin.notifications.models import OutgoingMessage

INVALID_CODE_ERROR = (400, "invalid_code", "code")


def get_sent_code(address):
    """Return the code in the latest message to `address`, or None if it has none."""
    body = OutgoingMessage.objects.filter(address=address).latest("created_at").body
    match = re.search(r"\d{6}", body)
    return match and match[0]


def build_wrong_code(code):
    return "000001" if code == "000000" else "000000"
