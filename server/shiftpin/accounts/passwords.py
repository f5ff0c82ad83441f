from shiftpin.accounts.codes import InvalidCodeError, redeem_code, require_gateway, send_code
from shiftpin.accounts.models import CodePurpose
from shiftpin.accounts.timing import enforce_minimum_duration
from shiftpin.accounts.tokens import revoke_token
from shiftpin.companies.models import User
from shiftpin.core.transactions import write_transaction


def find_active_user(email: str) -> User | None:
    return User.objects.filter(email=email, active=True).first()


def replace_password(*, user: User, password: str) -> None:
    """Store `password`, and revoke the user's token and unused codes."""
    user.set_password(password)
    with write_transaction():
        user.save(update_fields=["password", "updated_at"])
        user.verification_codes.all().delete()
        revoke_token(user)


@enforce_minimum_duration()
def request_password_reset(*, email: str) -> None:
    require_gateway(CodePurpose.PASSWORD_RESET)
    if user := find_active_user(email):
        send_code(user=user, purpose=CodePurpose.PASSWORD_RESET, address=email)


@enforce_minimum_duration()
def confirm_password_reset(*, email: str, code: str, password: str) -> None:
    user = find_active_user(email)
    if user is None:
        raise InvalidCodeError
    # A code that was sent to the user's previous address is refused.
    if redeem_code(user=user, purpose=CodePurpose.PASSWORD_RESET, code=code) != email:
        raise InvalidCodeError
    replace_password(user=user, password=password)
