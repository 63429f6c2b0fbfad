"""Sends plain-text email by SMTP."""

import asyncio
import logging
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from aiosmtplib import SMTP, SMTPException
from email_validator import validate_email

from app.core.errors import ServiceUnavailableError
from app.core.settings import Settings

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 8
COMMAND_TIMEOUT_SECONDS = 20


async def open_smtp_connection(settings: Settings) -> SMTP:
    """Connect and authenticate, or raise ServiceUnavailableError."""
    connection = SMTP(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=COMMAND_TIMEOUT_SECONDS,
    )
    try:
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
            await connection.connect()
    except (SMTPException, OSError) as error:
        connection.close()
        logger.error("Connecting to SMTP_HOST failed with %r", error)
        raise ServiceUnavailableError("The mail server is unavailable.") from None
    return connection


def build_email(sender_email: str, recipient: str, subject: str, body: str) -> EmailMessage:
    sender = Address("Umbral", addr_spec=sender_email)
    message = EmailMessage()
    message["From"] = sender
    # With the domain in Punycode, only a non-ASCII local part needs the SMTPUTF8 extension.
    message["To"] = validate_email(recipient, check_deliverability=False).ascii_email or recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body)
    return message


async def send_email(connection: SMTP, message: EmailMessage) -> None:
    """Send `message` and close `connection`. This runs after the response, so it never raises."""
    try:
        await connection.send_message(message)
        await connection.quit()
    except (SMTPException, OSError) as error:
        # The exception's message can contain the recipient, so only its type is logged.
        logger.error("Sending through SMTP_HOST failed with %s", type(error).__name__)
    finally:
        connection.close()
