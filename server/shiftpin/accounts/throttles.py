from rest_framework.request import Request

from shiftpin.core.throttling import AddressThrottle, DatabaseThrottle


class SignInAccountThrottle(DatabaseThrottle):
    scope = "sign_in_account"
    max_request_count = 10
    window_seconds = 5 * 60

    def get_subject(self, request: Request) -> str:
        return str(request.data.get("email")).strip().lower()


class SignInAddressThrottle(AddressThrottle):
    """The limit is generous because a whole crew can share one Wi-Fi address."""

    scope = "sign_in_address"
    max_request_count = 600
    window_seconds = 5 * 60
