import logging
from datetime import timedelta

from django.db import OperationalError
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from shiftpin.companies.models import User
from shiftpin.core.transactions import write_transaction

logger = logging.getLogger(__name__)

LAST_SYNCED_RESOLUTION = timedelta(minutes=2)


def find_user_by_token(key: str) -> User | None:
    if not (key.isascii() and key.isalnum()):
        return None
    try:
        return User.objects.select_related("company").get(auth_token__key=key, active=True)
    except User.DoesNotExist:
        return None


def update_last_synced_at(user: User) -> None:
    now = timezone.now()
    if user.last_synced_at and now - user.last_synced_at < LAST_SYNCED_RESOLUTION:
        return
    user.last_synced_at = now
    try:
        with write_transaction():
            User.objects.filter(id=user.id).update(last_synced_at=now)
    except OperationalError:
        # Reads must keep working when the disk is full.
        logger.exception("Could not update last_synced_at of user_id=%s", user.id)


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, str]:
        user = find_user_by_token(key)
        if user is None:
            raise AuthenticationFailed(_("You have been signed out. Sign in again."))
        update_last_synced_at(user)
        return user, key
