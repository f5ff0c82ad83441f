from typing import Any

from django.db.models import BooleanField, Case, Count, OuterRef, Prefetch, QuerySet, Subquery, When
from django.db.models.functions import Coalesce
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from shiftpin.companies.filters import DateRangeFilterSet
from shiftpin.companies.permissions import IsAdmin, IsAdminOrReadOnly
from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyModelViewSet, CompanyScopedViewSet
from shiftpin.core.idempotency import IdempotentCreateMixin
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.live_updates import PublishChangesMixin
from shiftpin.posts.acknowledgements import get_sign_off_users, list_sign_offs
from shiftpin.posts.audience import (
    build_needs_action_filter,
    build_visibility_filter,
    get_own_acknowledgement,
)
from shiftpin.posts.models import Acknowledgement, Post
from shiftpin.posts.posts import remind_audience, set_post_active
from shiftpin.posts.revisions import get_acknowledged_revisions
from shiftpin.posts.serializers import (
    AcknowledgementSerializer,
    PostEditSerializer,
    PostSerializer,
    RemindResultSerializer,
    SignOffSerializer,
)


class PostFilterSet(DateRangeFilterSet):
    date_field = "created_at"

    site_id = filters.UUIDFilter()
    needs_action = filters.BooleanFilter()

    class Meta:
        model = Post
        fields = ("kind", "active")


class PostViewSet(PublishChangesMixin, CompanyModelViewSet[Post]):
    queryset = Post.objects.select_related("site", "author").prefetch_related("attachment_links")
    serializer_class = PostSerializer
    permission_classes = (IsAdminOrReadOnly,)
    filterset_class = PostFilterSet
    ordering = ("-created_at",)

    def get_queryset(self) -> QuerySet[Post]:
        posts = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return posts
        user = get_request_user(self.request)
        counts = (
            Acknowledgement.objects.filter(post=OuterRef("id"))
            .values("post")
            .annotate(count=Count("*"))
        )
        posts = posts.prefetch_related(
            Prefetch(
                "revisions", get_acknowledged_revisions(user), to_attr="acknowledged_revisions"
            )
        )
        return posts.filter(build_visibility_filter(user)).annotate(
            acknowledged_at=Subquery(get_own_acknowledgement(user).values("at")),
            needs_action=Case(
                When(build_needs_action_filter(user), then=True),
                default=False,
                output_field=BooleanField(),
            ),
            acknowledgement_count=Coalesce(Subquery(counts.values("count")), 0),
        )

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        author = get_request_user(self.request)
        post = serializer.save(company=author.company, author=author)
        serializer.instance = self.get_queryset().get(id=post.id)

    @extend_schema(request=PostEditSerializer)
    def partial_update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        """Edit a post that nobody has acknowledged, or archive or restore any post."""
        with write_transaction():
            edit = PostEditSerializer(
                self.get_object(), data=request.data, partial=True, context={"request": request}
            )
            edit.is_valid(raise_exception=True)
            edit.save()
        return self.retrieve(request)

    def perform_destroy(self, instance: Post) -> None:
        # A phone without signal may hold an acknowledgement of the post.
        set_post_active(post=instance, active=False)

    @extend_schema(responses=SignOffSerializer(many=True))
    @action(
        detail=True,
        url_path="sign-offs",
        permission_classes=[IsAdmin],
        filterset_class=None,
        ordering=("name",),
    )
    def get_sign_offs(self, request: Request, pk: str) -> Response:
        """Everyone who has acknowledged the post or is asked to, by name."""
        post = self.get_object()
        users: QuerySet[Any] = get_sign_off_users(post)
        sign_offs = list_sign_offs(post, self.paginate_queryset(users) or [])
        return self.get_paginated_response(SignOffSerializer(sign_offs, many=True).data)

    @extend_schema(request=None, responses=RemindResultSerializer)
    @action(detail=True, methods=["post"], url_path="remind")
    def remind_post_audience(self, request: Request, pk: str) -> Response:
        """Notify those who have not acknowledged the post, at most once in a clock hour."""
        return Response({"reminded_count": remind_audience(self.get_object())})


class AcknowledgementFilterSet(filters.FilterSet):
    post_id = filters.UUIDFilter()
    user_id = filters.UUIDFilter()


class AcknowledgementViewSet(
    IdempotentCreateMixin, mixins.ListModelMixin, CompanyScopedViewSet[Acknowledgement]
):
    queryset = Acknowledgement.objects.select_related("user", "submitted_by")
    serializer_class = AcknowledgementSerializer
    filterset_class = AcknowledgementFilterSet
    owner_field = "user"
    creator_field = "submitted_by"
    is_already_acknowledged = False

    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        """A person's second acknowledgement of a post gets 200 with the first."""
        response = super().create(request, *args, **kwargs)
        if self.is_already_acknowledged:
            response.status_code = status.HTTP_200_OK
        return response

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        caller = get_request_user(self.request)
        acknowledgement = serializer.save(company=caller.company, submitted_by=caller)
        self.is_already_acknowledged = acknowledgement.id != serializer.validated_data["id"]
