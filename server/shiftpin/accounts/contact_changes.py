from django.db import IntegrityError
from django.utils.translation import gettext as _

from shiftpin.accounts.codes import InvalidCodeError, redeem_code, require_gateway, send_code
from shiftpin.accounts.models import CodePurpose
from shiftpin.accounts.timing import enforce_minimum_duration
from shiftpin.companies.models import User
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.live_updates import publish_resource_change
from shiftpin.notifications.messages import queue_email


def publish_profile_change(user: User) -> None:
    publish_resource_change(
        company_id=user.company_id, resources=["me", "employees"], user_ids=[user.id]
    )


@enforce_minimum_duration()
@write_transaction()
def request_email_change(*, user: User, email: str) -> None:
    require_gateway(CodePurpose.EMAIL_CHANGE)
    if not User.objects.filter(email=email).exists():
        send_code(user=user, purpose=CodePurpose.EMAIL_CHANGE, address=email)
        return
    # Only the mailbox's owner learns that it has an account. The caller's previous code stops
    # working, as it does for any other address.
    user.verification_codes.filter(purpose=CodePurpose.EMAIL_CHANGE).delete()
    queue_email(
        company_id=user.company_id,
        address=email,
        subject=_("This address already has a Shiftpin account"),
        body=_(
            "Someone asked to move a Shiftpin account to this address, which already has one. "
            "Nothing has changed."
        ),
    )


def request_mobile_change(*, user: User, mobile: str) -> None:
    require_gateway(CodePurpose.MOBILE_CHANGE)
    send_code(user=user, purpose=CodePurpose.MOBILE_CHANGE, address=mobile)


@write_transaction()
def save_profile_field(*, user: User, field_name: str) -> None:
    user.save(update_fields=[field_name, "updated_at"])
    publish_profile_change(user)


@enforce_minimum_duration()
def confirm_email_change(*, user: User, code: str) -> None:
    user.email = redeem_code(user=user, purpose=CodePurpose.EMAIL_CHANGE, code=code)
    try:
        save_profile_field(user=user, field_name="email")
    except IntegrityError as error:
        # Another account took the address after the code was sent.
        raise InvalidCodeError from error


def confirm_mobile_change(*, user: User, code: str) -> None:
    user.mobile = redeem_code(user=user, purpose=CodePurpose.MOBILE_CHANGE, code=code)
    save_profile_field(user=user, field_name="mobile")
