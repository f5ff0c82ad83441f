from shiftpin.companies.tests.clients import build_client


def list_reminders(user, kind=None):
    return build_client(user).get("/reminders", {"kind": kind} if kind else {}).json()["results"]


def get_reminder_times(user, kind=None):
    return [reminder["at"] for reminder in list_reminders(user, kind)]


def register_phone(user, *, notifications_enabled=True):
    """Report the earliest 60 reminders as scheduled, as the app does, and return the token."""
    body = {
        "token": f"phone-of-{user.id}",
        "notifications_enabled": notifications_enabled,
        "reminder_keys": [reminder["reminder_key"] for reminder in list_reminders(user)[:60]],
    }
    assert build_client(user).post("/devices", body).status_code == 200
    return body["token"]


def get_sent_reminders(user):
    return list(user.notifications.filter(kind__endswith="_reminder").order_by("created_at"))


def get_sent_keys(user):
    return [notification.unique_key for notification in get_sent_reminders(user)]
