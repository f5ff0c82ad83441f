from collections.abc import Iterable

from django.utils.translation import gettext_lazy as _

from shiftpin.companies.models import User
from shiftpin.notifications.outbox import NotificationDraft, create_notifications


def send_invitations(users: Iterable[User]) -> None:
    """Email those of `users` who have no password how to set one."""
    create_notifications(
        NotificationDraft(
            recipient=user,
            kind="invitation",
            title=_("%(company)s added you to Shiftpin"),
            body=_(
                "Open the Shiftpin app, tap “Set or reset password” and enter %(email)s. "
                "You will get a code by email to choose your password."
            ),
            params={"company": user.company.name, "email": user.email},
            send_push=False,
        )
        for user in users
        if not user.has_usable_password()
    )
