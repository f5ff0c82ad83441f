from collections.abc import Iterable, Mapping, Sequence

from django.utils import timezone
from django.utils.translation import gettext, gettext_lazy

from shiftpin.companies.models import User
from shiftpin.core.errors import ConflictError
from shiftpin.core.transactions import write_transaction
from shiftpin.media.models import MediaFile
from shiftpin.media.sharing import share_with_company
from shiftpin.notifications.outbox import NotificationDraft, create_notifications
from shiftpin.posts.audience import get_audience
from shiftpin.posts.models import Post, PostAttachment, PostKind
from shiftpin.posts.revisions import store_revision, unshare_removed_attachment


def replace_attachments(post: Post, attachments: Sequence[MediaFile]) -> None:
    removed_files = set(post.attachments) - set(attachments)
    post.attachment_links.all().delete()
    PostAttachment.objects.bulk_create(
        PostAttachment(post=post, file=attachment, position=position)
        for position, attachment in enumerate(attachments)
    )
    share_with_company(attachments)
    for removed_file in removed_files:
        unshare_removed_attachment(removed_file)


def notify_readers(post: Post, readers: Iterable[User], *, kind: str) -> int:
    """Return the number of `readers` notified; each gets one of `kind` per post and clock hour."""
    body = (
        gettext_lazy("Please read and sign it in Shiftpin.")
        if post.requires_signature
        else gettext_lazy("Please read it in Shiftpin.")
    )
    unique_key = f"{kind}:{post.id}:{timezone.now():%Y-%m-%dT%H}"
    notifications = create_notifications(
        NotificationDraft(
            recipient=reader,
            kind=kind,
            title=gettext_lazy("%(kind)s: %(title)s"),
            body=body,
            params={"kind": PostKind(post.kind).label, "title": post.title},
            deep_link=f"/posts/{post.id}",
            unique_key=unique_key,
        )
        for reader in readers
    )
    return len(notifications)


def lock_post(post: Post) -> Post:
    """Reload `post` under a row lock, so that an edit and an acknowledgement cannot interleave."""
    return Post.objects.select_for_update(no_key=True).get(id=post.id)


@write_transaction()
def publish_post(*, post: Post, attachments: Sequence[MediaFile]) -> None:
    post.save(force_insert=True)
    replace_attachments(post, attachments)
    notify_readers(post, get_audience(post), kind="post")


@write_transaction()
def edit_post(
    *, post: Post, text_values: Mapping[str, str], attachments: Sequence[MediaFile]
) -> None:
    post = lock_post(post)
    is_same_text = all(getattr(post, name) == value for name, value in text_values.items())
    if is_same_text and post.attachments == list(attachments):
        return
    if post.acknowledgements.exists():
        raise ConflictError(
            gettext("Someone has acknowledged this post, so it can no longer be changed."),
            code="post_locked",
        )
    store_revision(post)
    Post.objects.filter(id=post.id).update(
        **text_values, revision=post.revision + 1, updated_at=timezone.now()
    )
    replace_attachments(post, attachments)


@write_transaction()
def set_post_active(*, post: Post, active: bool) -> None:
    Post.objects.filter(id=post.id).update(active=active, updated_at=timezone.now())


def remind_audience(post: Post) -> int:
    """Notify those who have not acknowledged `post`, and return how many were notified."""
    if not post.active:
        raise ConflictError(gettext("This post is archived."), code="post_archived")
    readers = get_audience(post).exclude(id__in=post.acknowledgements.values("user_id"))
    return notify_readers(post, readers, kind="post_reminder")
