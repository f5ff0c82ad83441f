from rest_framework.authtoken.models import Token

from shiftpin.companies.models import User
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.live_updates import close_user_sockets


@write_transaction()
def issue_token(user: User) -> str:
    """Return the user's token, which all of the user's phones share."""
    token, _ = Token.objects.get_or_create(user=user)
    return token.key


@write_transaction()
def revoke_token(user: User) -> None:
    Token.objects.filter(user=user).delete()
    # A signed-out phone cancels its local reminders, so the server must send them again.
    user.devices.all().delete()
    close_user_sockets(user_id=user.id)
