"""An SMTP server on loopback that keeps the emails that it receives."""

import asyncio
import re
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Self

from aiosmtpd.smtp import SMTP, Envelope, Session

DELIVERY_TIMEOUT_SECONDS = 3


@dataclass
class ReceivedEmail:
    recipient: str
    message: EmailMessage
    is_read: bool = False

    @property
    def subject(self) -> str:
        return str(self.message["Subject"])

    @property
    def body(self) -> str:
        return str(self.message.get_content())

    @property
    def code(self) -> str:
        return str(re.findall(r"\b\d{6}\b", self.body)[0])


class SmtpSink:
    def __init__(self, on_email: Callable[[ReceivedEmail], None] | None = None) -> None:
        self.port = 0
        self.emails: list[ReceivedEmail] = []
        self._on_email = on_email
        self._delivery = asyncio.Condition()

    async def __aenter__(self) -> Self:
        await self.start_server()
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        self.stop_server()

    async def start_server(self) -> None:
        """Listen on a free port, or on the earlier port after `stop_server`."""
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", self.port
        )
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_server(self) -> None:
        self._server.close()

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        async with self._delivery:
            for recipient in envelope.rcpt_tos:
                email = ReceivedEmail(recipient, message)
                self.emails.append(email)
                if self._on_email:
                    self._on_email(email)
            self._delivery.notify_all()
        return "250 OK"

    async def read_latest_email(self, recipient: str) -> ReceivedEmail | None:
        """Wait for an unread email. After the timeout, return the newest one that was read."""

        def has_unread_email() -> bool:
            email = self._find_latest_email(recipient)
            return email is not None and not email.is_read

        with suppress(TimeoutError):
            async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS), self._delivery:
                await self._delivery.wait_for(has_unread_email)
        email = self._find_latest_email(recipient)
        if email is not None:
            email.is_read = True
        return email

    def _find_latest_email(self, recipient: str) -> ReceivedEmail | None:
        return next((item for item in reversed(self.emails) if item.recipient == recipient), None)
