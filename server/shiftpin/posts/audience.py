"""A post's audience is everyone or, with a site, everyone who works there around its date."""

from datetime import timedelta

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from shiftpin.companies.models import User
from shiftpin.posts.models import Acknowledgement, Post, PostKind
from shiftpin.scheduling.models import Shift
from shiftpin.timekeeping.models import TimeEntry

AUDIENCE_LOOKBACK = timedelta(days=30)
# Without this limit, a new employee would be asked to acknowledge years of news.
NEWS_ACTION_PERIOD = timedelta(days=30)


def get_audience(post: Post) -> QuerySet[User]:
    """Return the active users who are asked to acknowledge `post`, which omits its author."""
    users = User.objects.filter(company_id=post.company_id, active=True).exclude(id=post.author_id)
    if post.site_id is None:
        return users
    at_site = Q(site_id=post.site_id, start__gte=post.created_at - AUDIENCE_LOOKBACK)
    return users.filter(
        Q(id__in=Shift.objects.published().filter(at_site).values("user_id"))
        | Q(id__in=TimeEntry.objects.filter(at_site).values("user_id"))
    )


def build_audience_filter(user: User, *, shifts: QuerySet[Shift] | None = None) -> Q:
    """Match the posts whose audience includes `user`; `shifts` defaults to the published ones."""
    if shifts is None:
        shifts = Shift.objects.published()
    at_site = Q(
        user=user, site=OuterRef("site"), start__gte=OuterRef("created_at") - AUDIENCE_LOOKBACK
    )
    return Q(site=None) | Exists(shifts.filter(at_site)) | Exists(TimeEntry.objects.filter(at_site))


def get_own_acknowledgement(user: User) -> QuerySet[Acknowledgement]:
    """Return a subquery for the acknowledgement by `user` of the outer query's post."""
    return Acknowledgement.objects.filter(post=OuterRef("id"), user=user)


def build_visibility_filter(user: User) -> Q:
    if user.is_admin:
        return Q()
    is_acknowledged = Q(Exists(get_own_acknowledgement(user)))
    return Q(active=True) & (is_acknowledged | build_audience_filter(user))


def build_needs_action_filter(user: User) -> Q:
    is_old_news = Q(
        kind=PostKind.NEWS,
        requires_signature=False,
        created_at__lt=timezone.now() - NEWS_ACTION_PERIOD,
    )
    return (
        Q(active=True)
        & ~Q(author=user)
        & ~is_old_news
        & ~Exists(get_own_acknowledgement(user))
        & build_audience_filter(user)
    )


def build_acknowledgeable_filter(user: User) -> Q:
    """Also match posts that a phone showed before they were archived or a shift was cancelled."""
    if user.is_admin:
        return Q()
    return build_audience_filter(user, shifts=Shift.objects.exclude(status=Shift.Status.DRAFT))
