import uuid
from functools import cache

import httpx
from django.utils import timezone

from shiftpin.companies.tests.clients import get_token
from shiftpin.media.tests.factories import build_image_bytes

PHOTO_BYTES = build_image_bytes()


@cache
def get_ssl_context():
    """Each httpx client otherwise loads the certificate bundle, even for plain HTTP."""
    return httpx.create_ssl_context()


def build_http_client(server, user):
    return httpx.Client(
        base_url=server.url,
        headers={"Authorization": f"Bearer {get_token(user)}", "Connection": "close"},
        timeout=60,
        trust_env=False,
        verify=get_ssl_context(),
    )


def build_clock_event(job, **fields):
    """Return the body of a clock-in at the centre of the job's site."""
    now = timezone.now().isoformat()
    return {
        "id": str(uuid.uuid4()),
        "type": "in",
        "job_id": str(job.id),
        "at": now,
        "device_time": now,
        "photo_id": str(uuid.uuid4()),
        "lat": job.site.lat,
        "lng": job.site.lng,
        "accuracy_m": 10,
        **fields,
    }


def send_clock_event(client, event):
    """Upload the photo and then the event, as the app does; raise unless both succeed."""
    files = {"file": ("photo.jpg", PHOTO_BYTES)}
    client.post("/media", data={"id": event["photo_id"]}, files=files).raise_for_status()
    return client.post("/clock-events", json=event).raise_for_status()


def clock_in_outside_geofence(server, *, employee, job):
    event = build_clock_event(job, lat=60.012345)
    return send_clock_event(build_http_client(server, employee), event)
