from django.db import models

from shiftpin.companies.models import CompanyModel, User


class CodePurpose(models.TextChoices):
    PASSWORD_RESET = "password_reset"
    EMAIL_CHANGE = "email_change"
    MOBILE_CHANGE = "mobile_change"


class VerificationCode(CompanyModel):
    """A user's latest code for one purpose; sending another replaces it."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="verification_codes")
    purpose = models.CharField(max_length=16, choices=CodePurpose.choices)
    # The email address or mobile number that received the code.
    address = models.CharField(max_length=254)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user", "purpose"], name="one_code_per_purpose"),
        )

    def __str__(self) -> str:
        return f"{self.purpose} code of user {self.user_id}"
