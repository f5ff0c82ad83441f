from dataclasses import dataclass
from datetime import time, timedelta

from dev.demo.drawings import create_pdf, create_signature
from dev.demo.people import get_person
from shiftpin.companies.models import Company
from shiftpin.core.time import combine_local, get_local_today
from shiftpin.posts.acknowledgements import record_acknowledgement
from shiftpin.posts.audience import get_audience
from shiftpin.posts.models import Acknowledgement, Post, PostKind
from shiftpin.posts.posts import replace_attachments
from shiftpin.sites.models import Site


@dataclass(frozen=True, kw_only=True)
class DemoPost:
    kind: PostKind
    title: str
    paragraphs: tuple[str, ...]
    days_ago: int
    site_name: str | None = None
    requires_signature: bool = False
    has_attachment: bool = False
    was_presented: bool = False
    pending_names: tuple[str, ...] = ()


DEMO_POSTS = (
    DemoPost(
        kind=PostKind.TOOLBOX,
        title="Working at height",
        paragraphs=(
            "Ceiling work starts on level 4 this week. Most falls on site are from under 2 metres.",
            "Check the tag before you climb a tower. No tag, no climb.",
            "Lock the wheels, close the gate and never move a tower with someone on it.",
            "If a guardrail is missing, stop and tell your supervisor.",
        ),
        days_ago=1,
        site_name="Harbour Tower",
        requires_signature=True,
        has_attachment=True,
        pending_names=("Dan Okafor", "Tom Berg", "Elena Petrova"),
    ),
    DemoPost(
        kind=PostKind.NEWS,
        title="Winter jackets have arrived",
        paragraphs=("Collect yours from the site office, and bring the old one for recycling.",),
        days_ago=3,
        pending_names=("Tom Berg", "Grace Liu", "Kofi Mensah", "Lucy Grant"),
    ),
    DemoPost(
        kind=PostKind.ORDER,
        title="Extra fence patrols",
        paragraphs=(
            "Until the fence behind bay 3 is repaired, patrol it every hour after dark.",
            "Do not approach intruders. Call the police, then the duty manager.",
        ),
        days_ago=4,
        site_name="Riverside Depot",
        requires_signature=True,
        pending_names=("Hassan Ali",),
    ),
    DemoPost(
        kind=PostKind.TOOLBOX,
        title="Lifting and carrying",
        paragraphs=(
            "A sheet of plasterboard is a two-person lift. Use the trolley from the hoist.",
            "Clear your route first, keep the load close and turn with your feet.",
        ),
        days_ago=9,
        site_name="Harbour Tower",
        requires_signature=True,
        was_presented=True,
    ),
    DemoPost(
        kind=PostKind.ORDER,
        title="Signing in visitors",
        paragraphs=(
            "Every visitor signs in, wears a pass and stays with their host.",
            "Report any pass that is not returned by the end of your shift.",
        ),
        days_ago=18,
        has_attachment=True,
    ),
)


def create_acknowledgements(post: Post, demo: DemoPost) -> None:
    readers = get_audience(post).exclude(name__in=demo.pending_names).order_by("name")
    interval = timedelta(minutes=1 if demo.was_presented else 23)
    for number, reader in enumerate(readers, start=1):
        submitter = post.author if demo.was_presented else reader
        acknowledgement = Acknowledgement(
            company=post.company,
            post=post,
            post_revision=post.revision,
            user=reader,
            at=post.created_at + number * interval,
            submitted_by=submitter,
        )
        if post.requires_signature:
            acknowledgement.signature = create_signature(submitter, signer_name=reader.name)
        record_acknowledgement(acknowledgement)


def load_posts(company: Company) -> None:
    author = get_person(company, "Sam Carter")
    today = get_local_today(company.zone_info)
    for demo in DEMO_POSTS:
        post_date = today - timedelta(days=demo.days_ago)
        post = Post.objects.create(
            company=company,
            kind=demo.kind,
            title=demo.title,
            body="\n\n".join(demo.paragraphs),
            site=Site.objects.get(company=company, name=demo.site_name) if demo.site_name else None,
            requires_signature=demo.requires_signature,
            author=author,
            created_at=combine_local(post_date, time(7, 10), company.zone_info),
        )
        if demo.has_attachment:
            handout = create_pdf(author, title=demo.title, paragraphs=demo.paragraphs)
            replace_attachments(post, [handout])
        create_acknowledgements(post, demo)
