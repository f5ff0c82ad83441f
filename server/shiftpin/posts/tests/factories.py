import factory
from django.utils import timezone

from shiftpin.companies.tests.factories import AdminFactory, UserFactory
from shiftpin.posts.models import Acknowledgement, Post, PostKind


class PostFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Post

    author = factory.SubFactory(AdminFactory)
    company = factory.SelfAttribute("author.company")
    kind = PostKind.TOOLBOX
    title = "Working at height"
    body = "Clip on before you step out."


class AcknowledgementFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Acknowledgement

    post = factory.SubFactory(PostFactory)
    company = factory.SelfAttribute("post.company")
    post_revision = factory.SelfAttribute("post.revision")
    user = factory.SubFactory(UserFactory, company=factory.SelfAttribute("..company"))
    submitted_by = factory.SelfAttribute("user")
    at = factory.LazyFunction(timezone.now)
