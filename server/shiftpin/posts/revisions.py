from django.db.models import Exists, ManyToOneRel, OuterRef, QuerySet

from shiftpin.companies.models import User
from shiftpin.media.models import MediaFile
from shiftpin.posts.models import Acknowledgement, Post, PostRevision, PostRevisionAttachment


def store_revision(post: Post) -> None:
    revision = PostRevision.objects.create(
        post=post, number=post.revision, kind=post.kind, title=post.title, body=post.body
    )
    PostRevisionAttachment.objects.bulk_create(
        PostRevisionAttachment(revision=revision, file=attachment, position=position)
        for position, attachment in enumerate(post.attachments)
    )


def is_used_outside_revisions(media_file: MediaFile) -> bool:
    return any(
        relation.related_model._default_manager.filter(**{relation.field.name: media_file}).exists()
        for relation in MediaFile._meta.get_fields(include_hidden=True)
        if isinstance(relation, ManyToOneRel) and relation.related_model != PostRevisionAttachment
    )


def unshare_removed_attachment(media_file: MediaFile) -> None:
    """Restrict `media_file` to admins; its revision keeps it as evidence."""
    if not is_used_outside_revisions(media_file):
        MediaFile.objects.filter(id=media_file.id).update(is_shared_with_company=False)


def get_acknowledged_revisions(user: User) -> QuerySet[PostRevision]:
    """Return the revisions that `user` acknowledged or, for an admin, that anyone did."""
    acknowledgements = Acknowledgement.objects.filter(
        post=OuterRef("post"), post_revision=OuterRef("number")
    )
    if not user.is_admin:
        acknowledgements = acknowledgements.filter(user=user)
    revisions = PostRevision.objects.filter(Exists(acknowledgements))
    return revisions.prefetch_related("attachment_links")
