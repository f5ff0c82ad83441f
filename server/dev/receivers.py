"""A real SMTP server and SMS webhook on loopback, which record what they receive."""

import json
import threading
from email.message import Message
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, HTTPServer

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from dev.cluster import LOOPBACK_ADDRESS, reserve_port


class SmtpReceiver(handlers.Message):
    def __init__(self) -> None:
        super().__init__()
        self.port = reserve_port()
        self.url = f"smtp://{LOOPBACK_ADDRESS}:{self.port}"
        self.messages: list[Message] = []

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)

    def start(self) -> None:
        self.controller = Controller(
            self, LOOPBACK_ADDRESS, self.port, server_hostname="localhost", ready_timeout=30
        )
        self.controller.start()

    def stop(self) -> None:
        self.controller.stop()


class SmsWebhookReceiver:
    def __init__(self) -> None:
        self.port = reserve_port()
        self.url = f"http://{LOOPBACK_ADDRESS}:{self.port}/sms"
        self.messages: list[dict[str, str]] = []

    def start(self) -> None:
        messages = self.messages

        class WebhookHandler(BaseHTTPRequestHandler):
            def do_POST(self) -> None:
                messages.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
                self.send_response(HTTPStatus.NO_CONTENT)
                self.end_headers()

        self.server = HTTPServer((LOOPBACK_ADDRESS, self.port), WebhookHandler)
        threading.Thread(target=self.server.serve_forever, daemon=True).start()

    def stop(self) -> None:
        self.server.shutdown()
        self.server.server_close()
