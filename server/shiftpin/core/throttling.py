from abc import ABC, abstractmethod
from datetime import timedelta
from hashlib import sha256

from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from shiftpin.core.models import ThrottleWindow
from shiftpin.core.transactions import write_transaction


class DatabaseThrottle(BaseThrottle, ABC):
    """Allows each subject `max_request_count` requests in `window_seconds`.

    The count is a locked row, so it is exact across threads, processes and restarts, which
    REST framework's cache-based throttles are not.
    """

    scope: str
    max_request_count: int
    window_seconds: int
    remaining_seconds: float | None = None

    @abstractmethod
    def get_subject(self, request: Request) -> str:
        """Return what the limit applies to, such as an email address."""

    def build_key(self, request: Request) -> str:
        return sha256(f"{self.scope}:{self.get_subject(request)}".encode()).hexdigest()

    def allow_request(self, request: Request, view: APIView) -> bool:
        key = self.build_key(request)
        now = timezone.now()
        expires_at = now + timedelta(seconds=self.window_seconds)
        with write_transaction():
            window, _ = ThrottleWindow.objects.select_for_update().get_or_create(
                key=key, defaults={"expires_at": expires_at}
            )
            if window.expires_at <= now:
                window.request_count = 0
                window.expires_at = expires_at
            if window.request_count >= self.max_request_count:
                self.remaining_seconds = (window.expires_at - now).total_seconds()
                return False
            window.request_count += 1
            window.save()
        return True

    def reset_count(self, request: Request) -> None:
        with write_transaction():
            ThrottleWindow.objects.filter(key=self.build_key(request)).update(request_count=0)

    def wait(self) -> float | None:
        return self.remaining_seconds


class AddressThrottle(DatabaseThrottle):
    def get_subject(self, request: Request) -> str:
        return str(self.get_ident(request))


class UserThrottle(DatabaseThrottle):
    def get_subject(self, request: Request) -> str:
        return str(request.user.pk)
