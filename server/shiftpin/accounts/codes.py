import secrets
from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from shiftpin.accounts.models import CodePurpose, VerificationCode
from shiftpin.companies.models import User
from shiftpin.core.errors import ConflictError
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.messages import (
    is_email_configured,
    is_sms_configured,
    queue_email,
    queue_sms,
)

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(ValidationError):
    """One error for every cause, so that it does not reveal whether an account exists."""

    def __init__(self) -> None:
        detail = _("This code is wrong or no longer works. Check it, or ask for a new one.")
        super().__init__({"code": [detail]}, code="invalid_code")


def hash_code(code: str, *, user: User) -> str:
    # A keyed hash, because one million codes are too few for any unkeyed one.
    return salted_hmac(f"verification-code:{user.id}", code, algorithm="sha256").hexdigest()


def require_gateway(purpose: CodePurpose) -> None:
    if purpose == CodePurpose.MOBILE_CHANGE:
        if not is_sms_configured():
            raise ConflictError(
                _("Text messages aren't set up. Ask your administrator to change your number."),
                code="sms_not_configured",
            )
    elif not is_email_configured():
        raise ConflictError(
            _("Email isn't set up, so no code can be sent. Ask your administrator for help."),
            code="email_not_configured",
        )


@write_transaction()
def send_code(*, user: User, purpose: CodePurpose, address: str) -> None:
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    expires_at = timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    VerificationCode.objects.update_or_create(
        company_id=user.company_id,
        user=user,
        purpose=purpose,
        defaults={
            "address": address,
            "code_hash": hash_code(code, user=user),
            "expires_at": expires_at,
            "attempt_count": 0,
        },
    )
    body = _(
        "Your Shiftpin code is %(code)s. It works for %(minutes)d minutes. "
        "If you didn't ask for it, ignore this message."
    ) % {"code": code, "minutes": CODE_LIFETIME_MINUTES}
    if purpose == CodePurpose.MOBILE_CHANGE:
        queue_sms(company_id=user.company_id, mobile=address, body=body, expires_at=expires_at)
    else:
        queue_email(
            company_id=user.company_id,
            address=address,
            subject=_("Your Shiftpin code"),
            body=body,
            expires_at=expires_at,
        )


def redeem_code(*, user: User, purpose: CodePurpose, code: str) -> str:
    """Consume `code` and return the address that received it, or raise InvalidCodeError.

    Call it outside a transaction: the error would roll back the count of failed attempts.
    """
    usable_codes = user.verification_codes.filter(
        purpose=purpose, expires_at__gt=timezone.now(), attempt_count__lt=MAX_ATTEMPT_COUNT
    )
    with write_transaction():
        if stored_code := usable_codes.select_for_update().first():
            if constant_time_compare(stored_code.code_hash, hash_code(code, user=user)):
                stored_code.delete()
                return stored_code.address
            stored_code.attempt_count += 1
            stored_code.save()
    raise InvalidCodeError
