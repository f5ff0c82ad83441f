"""Receives a request's body on the event loop, so that a slow upload occupies no thread."""

from collections.abc import Awaitable, Callable
from tempfile import SpooledTemporaryFile
from typing import IO, Any

from django.conf import settings
from django.http import HttpRequest
from django.utils import translation

from shiftpin.core.error_handlers import build_error_response
from shiftpin.core.errors import PayloadTooLargeError

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]

BUFFER_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


async def send_too_large_response(scope: Message, send: Send, *, limit_bytes: int) -> None:
    request = HttpRequest()
    accept_language = dict(scope["headers"]).get(b"accept-language", b"")
    request.META["HTTP_ACCEPT_LANGUAGE"] = accept_language.decode("latin-1")
    with translation.override(translation.get_language_from_request(request)):
        response = build_error_response(PayloadTooLargeError(limit_bytes=limit_bytes))
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})


def build_body_receiver(body_file: IO[bytes]) -> Receive:
    body_file.seek(0)

    async def receive_chunk() -> Message:
        chunk = body_file.read(BUFFER_BYTES)
        return {"type": "http.request", "body": chunk, "more_body": len(chunk) == BUFFER_BYTES}

    return receive_chunk


class RequestBodyMiddleware:
    """Passes on only complete bodies, and answers 413 as soon as one exceeds its route's limit."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        limit_bytes = settings.UPLOAD_SIZE_LIMITS.get(
            scope["path"], settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        )
        max_body_bytes = limit_bytes + MULTIPART_OVERHEAD_BYTES
        headers = dict(scope["headers"])
        if int(headers.get(b"content-length", 0)) > max_body_bytes:
            await send_too_large_response(scope, send, limit_bytes=limit_bytes)
            return

        with SpooledTemporaryFile(max_size=BUFFER_BYTES) as body_file:
            has_more_body = True
            while has_more_body:
                message = await receive()
                if message["type"] == "http.disconnect":
                    return
                body_file.write(message.get("body", b""))
                if body_file.tell() > max_body_bytes:
                    await send_too_large_response(scope, send, limit_bytes=limit_bytes)
                    return
                has_more_body = message.get("more_body", False)

            # A chunked request has no Content-Length, and WSGI would read its body as empty.
            headers[b"content-length"] = str(body_file.tell()).encode()
            buffered_scope = {**scope, "headers": list(headers.items())}
            await self.application(buffered_scope, build_body_receiver(body_file), send)
