from uuid import uuid4


def acknowledge_post(client, post, **overrides):
    payload = {"id": uuid4(), "post_id": post.id, "at": "2026-12-07T09:05:00Z", **overrides}
    return client.post("/acknowledgements", payload)


def list_post_ids(client, **filters):
    return [row["id"] for row in client.get("/posts", filters).json()["results"]]


def list_sign_offs(client, post):
    return client.get(f"/posts/{post.id}/sign-offs").json()["results"]
