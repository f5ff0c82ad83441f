from rest_framework.request import Request

from shiftpin.core.parsers import get_body_value
from shiftpin.core.throttling import AddressThrottle, DatabaseThrottle, UserThrottle


class AccountThrottle(DatabaseThrottle):
    """Counts by the submitted `email`, whether or not it has an account."""

    def get_subject(self, request: Request) -> str:
        return str(get_body_value(request, "email")).strip().lower()


class SignInAccountThrottle(AccountThrottle):
    scope = "sign_in_account"
    max_request_count = 10
    window_seconds = 5 * 60


class SignInAddressThrottle(AddressThrottle):
    """The limit is generous because a whole crew can share one Wi-Fi address."""

    scope = "sign_in_address"
    max_request_count = 600
    window_seconds = 5 * 60


class PasswordResetAccountThrottle(AccountThrottle):
    scope = "password_reset_account"
    max_request_count = 5
    window_seconds = 60 * 60


class PasswordResetAddressThrottle(SignInAddressThrottle):
    scope = "password_reset_address"


class PasswordChangeThrottle(UserThrottle):
    scope = "password_change"
    max_request_count = 10
    window_seconds = 5 * 60


class ContactChangeThrottle(UserThrottle):
    scope = "contact_change"
    max_request_count = 10
    window_seconds = 60 * 60
