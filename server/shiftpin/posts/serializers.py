from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext as _
from rest_framework import serializers
from rest_framework.exceptions import PermissionDenied

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.models import User
from shiftpin.companies.users import get_request_user
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.media.fields import OwnMediaField
from shiftpin.media.links import MAX_LINK_COUNT
from shiftpin.media.models import MediaFile
from shiftpin.media.serializers import MediaFileSerializer
from shiftpin.media.signatures import SignatureField
from shiftpin.posts.acknowledgements import record_acknowledgement
from shiftpin.posts.audience import build_acknowledgeable_filter
from shiftpin.posts.models import Acknowledgement, Post, PostAttachment, PostRevision
from shiftpin.posts.posts import edit_post, publish_post, set_post_active
from shiftpin.sites.models import Site


class PostRevisionSerializer(BaseModelSerializer[PostRevision]):
    attachments = MediaFileSerializer(many=True, read_only=True)

    class Meta:
        model = PostRevision
        fields = ("number", "kind", "title", "body", "attachments")


class PostSerializer(BaseModelSerializer[Post]):
    site_id = CompanyRelatedField[Site](
        source="site", queryset=Site.objects.all(), required=False, allow_null=True
    )
    site_name = serializers.CharField(source="site.name", read_only=True, allow_null=True)
    author_id = serializers.UUIDField(read_only=True)
    author_name = serializers.CharField(source="author.name", read_only=True)
    attachment_ids = OwnMediaField(
        source="attachments", many=True, max_length=MAX_LINK_COUNT, required=False
    )
    attachments = MediaFileSerializer(many=True, read_only=True)
    acknowledged_at = serializers.DateTimeField(
        read_only=True, allow_null=True, help_text="When the caller acknowledged the post."
    )
    needs_action = serializers.BooleanField(
        read_only=True, help_text="Whether the caller is still asked to acknowledge the post."
    )
    acknowledgement_count = serializers.IntegerField(read_only=True)
    acknowledged_revisions = PostRevisionSerializer(
        many=True,
        read_only=True,
        help_text="Earlier revisions that the caller, or for an admin anyone, acknowledged.",
    )

    class Meta:
        model = Post
        fields = (
            "id",
            "kind",
            "title",
            "body",
            "site_id",
            "site_name",
            "requires_signature",
            "attachment_ids",
            "attachments",
            "author_id",
            "author_name",
            "revision",
            "active",
            "acknowledged_at",
            "needs_action",
            "acknowledgement_count",
            "acknowledged_revisions",
            "created_at",
        )
        read_only_fields = ("active",)

    def create(self, validated_data: dict[str, Any]) -> Post:
        attachments = validated_data.pop("attachments", [])
        post = Post(**validated_data)
        publish_post(post=post, attachments=attachments)
        return post


class AttachmentField(OwnMediaField):
    """Also accepts the post's current attachments, which another admin may have uploaded."""

    def get_queryset(self) -> QuerySet[MediaFile]:
        current_ids = PostAttachment.objects.filter(post=self.root.instance).values("file_id")
        return super().get_queryset() | MediaFile.objects.filter(id__in=current_ids)


class PostEditSerializer(BaseModelSerializer[Post]):
    """`site_id` and `requires_signature` are fixed, so a queued acknowledgement stays valid."""

    attachment_ids = AttachmentField(source="attachments", many=True, max_length=MAX_LINK_COUNT)

    class Meta:
        model = Post
        fields = ("kind", "title", "body", "attachment_ids", "active")

    def update(self, instance: Post, validated_data: dict[str, Any]) -> Post:
        if "active" in validated_data:
            set_post_active(post=instance, active=validated_data.pop("active"))
        attachments = validated_data.pop("attachments", instance.attachments)
        edit_post(post=instance, text_values=validated_data, attachments=attachments)
        return instance


class AcknowledgeablePostField(CompanyRelatedField[Post]):
    def get_queryset(self) -> QuerySet[Post]:
        user = get_request_user(self.context["request"])
        return super().get_queryset().filter(build_acknowledgeable_filter(user))


class AcknowledgementSerializer(BaseModelSerializer[Acknowledgement]):
    id = serializers.UUIDField()
    post_id = AcknowledgeablePostField(source="post", queryset=Post.objects.all())
    post_revision = serializers.IntegerField(
        min_value=1, required=False, help_text="The revision that was read; by default the latest."
    )
    user_id = CompanyRelatedField[User](
        source="user",
        queryset=User.objects.all(),
        required=False,
        help_text="By default the caller. An admin who presents a talk names the attendee.",
    )
    user_name = serializers.CharField(source="user.name", read_only=True)
    signature_id = SignatureField(source="signature", required=False, allow_null=True)
    collected_by_name = serializers.CharField(
        source="collected_by.name", read_only=True, allow_null=True
    )

    class Meta:
        model = Acknowledgement
        fields = (
            "id",
            "post_id",
            "post_revision",
            "user_id",
            "user_name",
            "at",
            "signature_id",
            "collected_by_name",
            "created_at",
        )
        # record_acknowledgement answers a repeated post and user with the stored record.
        validators = ()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        caller = get_request_user(self.context["request"])
        post = attrs["post"]
        attrs = {"user": caller, "post_revision": post.revision, **attrs}
        is_collected = attrs["user"] != caller
        if is_collected and not caller.is_admin:
            raise PermissionDenied(_("Only an admin can collect someone else's signature."))
        if (post.requires_signature or is_collected) and not attrs.get("signature"):
            raise serializers.ValidationError(
                {"signature_id": _("A signature is required.")}, code="required"
            )
        if attrs["post_revision"] > post.revision:
            raise serializers.ValidationError(
                {"post_revision": _("This version of the post doesn't exist.")}
            )
        return attrs

    def create(self, validated_data: dict[str, Any]) -> Acknowledgement:
        return record_acknowledgement(Acknowledgement(**validated_data))


class SignOffSerializer(serializers.Serializer[Any]):
    """One person on a sign-off sheet; the nullable fields are null until they acknowledge."""

    user_id = serializers.UUIDField(source="user.id")
    user_name = serializers.CharField(source="user.name")
    at = serializers.DateTimeField(source="acknowledgement.at", allow_null=True)
    post_revision = serializers.IntegerField(
        source="acknowledgement.post_revision", allow_null=True
    )
    signature_id = serializers.UUIDField(source="acknowledgement.signature_id", allow_null=True)
    collected_by_name = serializers.CharField(
        source="acknowledgement.collected_by.name", allow_null=True
    )


class RemindResultSerializer(serializers.Serializer[Any]):
    reminded_count = serializers.IntegerField()
