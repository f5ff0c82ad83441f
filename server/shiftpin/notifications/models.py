from django.db import models
from django.utils import timezone

from shiftpin.companies.models import CompanyModel, User


class Device(CompanyModel):
    """One installation of the app, and the reminders that it has scheduled locally."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    token = models.CharField(max_length=200, unique=True)
    notifications_enabled = models.BooleanField()
    reminder_keys = models.JSONField(default=list)


class Fallback(models.TextChoices):
    EMAIL = "email"
    SMS_AND_EMAIL = "sms_and_email"


class Notification(CompanyModel):
    recipient = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications")
    kind = models.CharField(max_length=50)
    title = models.TextField()
    body = models.TextField(blank=True)
    deep_link = models.TextField(blank=True)
    unique_key = models.TextField()
    expires_at = models.DateTimeField()
    sms_expires_at = models.DateTimeField()
    send_push = models.BooleanField(default=True)
    acknowledged_at = models.DateTimeField(null=True)
    fallback = models.CharField(max_length=16, choices=Fallback.choices)
    always_fall_back = models.BooleanField(default=False)
    # Null once the notification needs no more work: acknowledged, fallen back or expired.
    fallback_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["unique_key", "recipient"], name="notification_sent_once"
            ),
        )


class MessageChannel(models.TextChoices):
    EMAIL = "email"
    SMS = "sms"


class MessageStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    EXPIRED = "expired"


class OutgoingMessage(CompanyModel):
    """An email or SMS, which the worker retries until `expires_at`."""

    channel = models.CharField(max_length=8, choices=MessageChannel.choices)
    address = models.CharField(max_length=254)
    subject = models.TextField(blank=True)
    body = models.TextField(blank=True)
    status = models.CharField(
        max_length=8, choices=MessageStatus.choices, default=MessageStatus.PENDING
    )
    expires_at = models.DateTimeField()
    next_attempt_at = models.DateTimeField(default=timezone.now)
    failure_count = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = (models.Index(fields=["status", "channel", "next_attempt_at"]),)


class RelayedEvent(models.Model):
    """A channel layer event on its way from the worker to the web process, without Redis."""

    group = models.CharField(max_length=100)
    event = models.JSONField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.event['type']} to {self.group}"
