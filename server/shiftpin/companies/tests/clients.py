from rest_framework.authtoken.models import Token
from rest_framework.test import APIClient


def get_token(user):
    token, _ = Token.objects.get_or_create(user=user)
    return token.key


def build_client(user):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {get_token(user)}")
    return client


def get_error(response):
    """Return (status code, error code, attr) of a response's first error."""
    error = response.json()["errors"][0]
    return response.status_code, error["code"], error["attr"]
