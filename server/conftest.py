import pytest
from django.conf import settings as django_settings
from django.utils import translation
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from dev.cluster import Cluster
from dev.receivers import SmsWebhookReceiver, SmtpReceiver
from shiftpin.companies.tests.clients import build_client
from shiftpin.companies.tests.factories import AdminFactory, CompanyFactory, UserFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def django_db_modify_db_settings(django_db_modify_db_settings_parallel_suffix, tmp_path_factory):
    """Keep the SQLite test database in a file, so that threads and server processes share it."""
    database = django_settings.DATABASES["default"]
    if database["ENGINE"] == "django.db.backends.sqlite3":
        database["TEST"]["NAME"] = str(tmp_path_factory.mktemp("database") / "test.sqlite3")


@pytest.fixture(autouse=True)
def _override_settings(settings, tmp_path):
    settings.PASSWORD_HASHERS = ["shiftpin.companies.tests.hashers.FastArgon2PasswordHasher"]
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.MESSAGE_LOG_PATH = tmp_path / "messages.jsonl"
    settings.CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}


@pytest.fixture(autouse=True)
def _reset_language():
    """LocaleMiddleware leaves the last request's language active in the thread."""
    translation.deactivate()


@pytest.fixture
def company(db):
    return CompanyFactory(name="Northside Builders", timezone="Europe/London")


@pytest.fixture
def admin(company):
    return AdminFactory(company=company, name="Sam Carter")


@pytest.fixture
def employee(company):
    return UserFactory(company=company, name="Dan Okafor")


@pytest.fixture
def other_employee(company):
    return UserFactory(company=company, name="Priya Shah")


@pytest.fixture
def other_company_admin(db):
    return AdminFactory()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def admin_client(admin):
    return build_client(admin)


@pytest.fixture
def employee_client(employee):
    return build_client(employee)


@pytest.fixture
def other_employee_client(other_employee):
    return build_client(other_employee)


@pytest.fixture
def other_company_admin_client(other_company_admin):
    return build_client(other_company_admin)


@pytest.fixture
def cluster(transactional_db, tmp_path):
    """Starts real server processes on the test's database and media directory."""
    with Cluster(data_directory=tmp_path) as test_cluster:
        yield test_cluster
    print(test_cluster.read_log())


@pytest.fixture
def smtp_receiver(cluster):
    receiver = SmtpReceiver()
    cluster.environment["EMAIL_URL"] = receiver.url
    receiver.start()
    yield receiver
    receiver.stop()


@pytest.fixture
def sms_receiver(cluster):
    receiver = SmsWebhookReceiver()
    cluster.environment["SMS_WEBHOOK_URL"] = receiver.url
    receiver.start()
    yield receiver
    receiver.stop()
