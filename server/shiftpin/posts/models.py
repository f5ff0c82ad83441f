from django.db import models
from django.utils.translation import gettext_lazy as _

from shiftpin.companies.models import CompanyModel, User
from shiftpin.media.links import MediaLink
from shiftpin.media.models import MediaFile
from shiftpin.sites.models import Site


class PostKind(models.TextChoices):
    TOOLBOX = "toolbox", _("Toolbox talk")
    ORDER = "order", _("Post order")
    NEWS = "news", _("News")


class Post(CompanyModel):
    kind = models.CharField(max_length=8, choices=PostKind.choices)
    title = models.CharField(max_length=200)
    body = models.TextField(max_length=20_000)
    site = models.ForeignKey(Site, null=True, on_delete=models.PROTECT, related_name="+")
    requires_signature = models.BooleanField(default=False)
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    revision = models.PositiveIntegerField(
        default=1, editable=False, help_text="Increases when the text or attachments change."
    )
    active = models.BooleanField(default=True, help_text="False when the post is archived.")

    class Meta:
        indexes = (models.Index(fields=["company", "created_at"]),)

    @property
    def attachments(self) -> list[MediaFile]:
        return [link.file for link in self.attachment_links.all()]


class PostAttachment(MediaLink):
    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="attachment_links")


class PostRevision(models.Model):
    """The content that an edit replaced, which a phone without signal may still acknowledge."""

    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="revisions")
    number = models.PositiveIntegerField()
    kind = models.CharField(max_length=8, choices=PostKind.choices)
    title = models.CharField(max_length=200)
    body = models.TextField()

    class Meta:
        ordering = ("number",)
        constraints = (
            models.UniqueConstraint(fields=["post", "number"], name="post_revision_number_unique"),
        )

    def __str__(self) -> str:
        return f"{self.title} (revision {self.number})"

    @property
    def attachments(self) -> list[MediaFile]:
        return [link.file for link in self.attachment_links.all()]


class PostRevisionAttachment(MediaLink):
    revision = models.ForeignKey(
        PostRevision, on_delete=models.CASCADE, related_name="attachment_links"
    )


class Acknowledgement(CompanyModel):
    """Evidence that one person has read one post; it never changes."""

    post = models.ForeignKey(Post, on_delete=models.PROTECT, related_name="acknowledgements")
    post_revision = models.PositiveIntegerField()
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    at = models.DateTimeField()
    signature = models.ForeignKey(MediaFile, null=True, on_delete=models.PROTECT, related_name="+")
    submitted_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["post", "user"], name="post_acknowledged_once"),
        )
        indexes = (
            models.Index(fields=["company", "created_at"]),
            models.Index(fields=["company", "post", "created_at"]),
        )

    @property
    def collected_by(self) -> User | None:
        """The admin on whose phone the person signed, if it was not their own."""
        return None if self.submitted_by_id == self.user_id else self.submitted_by
