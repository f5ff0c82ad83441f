from collections.abc import Sequence
from dataclasses import dataclass

from django.db.models import Q, QuerySet

from shiftpin.companies.models import User
from shiftpin.core.transactions import write_transaction
from shiftpin.media.sharing import share_with_user
from shiftpin.notifications.live_updates import publish_resource_change
from shiftpin.posts.audience import get_audience
from shiftpin.posts.models import Acknowledgement, Post
from shiftpin.posts.posts import lock_post


@dataclass(frozen=True)
class SignOff:
    user: User
    acknowledgement: Acknowledgement | None


@write_transaction()
def record_acknowledgement(acknowledgement: Acknowledgement) -> Acknowledgement:
    """Store `acknowledgement`, or return the one that its user already has for the post.

    A person can sign both on their own phone and on a presenter's while neither has signal.
    Refusing the second would leave a failed item that nobody can resolve.
    """
    post = lock_post(acknowledgement.post)
    if stored := post.acknowledgements.filter(user=acknowledgement.user).first():
        return stored
    acknowledgement.save(force_insert=True)
    if acknowledgement.collected_by and acknowledgement.signature:
        share_with_user([acknowledgement.signature], user=acknowledgement.user)
    publish_resource_change(
        company_id=post.company_id,
        resources=["acknowledgements", "posts"],
        user_ids=[acknowledgement.user_id],
    )
    return acknowledgement


def get_sign_off_users(post: Post) -> QuerySet[User]:
    """Return the audience, plus visitors and former employees who have acknowledged `post`."""
    return User.objects.filter(
        Q(id__in=get_audience(post).values("id"))
        | Q(id__in=post.acknowledgements.values("user_id")),
        company_id=post.company_id,
    ).only("name")


def list_sign_offs(post: Post, users: Sequence[User]) -> list[SignOff]:
    acknowledgements = post.acknowledgements.filter(user__in=users).select_related("submitted_by")
    acknowledgement_by_user_id = {item.user_id: item for item in acknowledgements}
    return [SignOff(user, acknowledgement_by_user_id.get(user.id)) for user in users]
