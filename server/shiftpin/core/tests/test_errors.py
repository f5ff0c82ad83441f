import pytest

from shiftpin.companies.tests.clients import get_error


def patch_company(client, body):
    return client.patch("/company", body, content_type="application/json")


def test_unknown_route_has_the_error_shape(anonymous_client):
    assert anonymous_client.get("/unknown").json() == {
        "type": "client_error",
        "errors": [{"code": "not_found", "detail": "Not found.", "attr": None}],
    }


def test_error_detail_follows_accept_language(anonymous_client):
    response = anonymous_client.get("/unknown", headers={"Accept-Language": "es"})

    assert response.json()["errors"][0]["detail"] == "No encontrado."


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("{", id="truncated"),
        pytest.param("[]", id="array"),
        pytest.param("null", id="null"),
        pytest.param(b'{"name": "\xff"}', id="invalid UTF-8"),
        pytest.param('{"a":' * 20 + "1" + "}" * 20, id="deep nesting"),
        pytest.param("[" * 100_000, id="nesting beyond the recursion limit"),
    ],
)
def test_malformed_body_is_refused(admin_client, body):
    assert get_error(patch_company(admin_client, body)) == (400, "parse_error", None)


@pytest.mark.parametrize("value", ["NaN", "1e999", r'"\u0000"', r'"\ud800"'])
def test_unstorable_value_is_refused_with_its_path(admin_client, value):
    response = patch_company(admin_client, f'{{"answers": [{{"value": {value}}}]}}')

    assert get_error(response) == (400, "invalid", "answers.0.value")


def test_json_body_over_one_megabyte_is_refused(admin_client):
    response = admin_client.patch("/company", {"name": "x" * 1024 * 1024})

    assert get_error(response) == (413, "too_large", None)


def test_throttled_request_says_how_long_to_wait(anonymous_client):
    credentials = {"email": "unknown@example.com", "password": "incorrect"}

    *_, response = [anonymous_client.post("/auth/login", credentials) for _ in range(11)]

    assert response.json()["errors"][0]["detail"] == "Too many attempts. Try again in 5 min."
