"""Sends a code through an SMTP server that has a self-signed certificate and requires a login."""

import asyncio
import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from pydantic import SecretStr

from tests.support.auth_requests import EMAIL, post_code_request
from tests.support.keys import encode_private_key
from tests.support.responses import get_error

USERNAME = "mailer"
PASSWORD = "smtp-password"


@pytest.fixture
def certificate_path(tmp_path, monkeypatch):
    """Write a certificate for 127.0.0.1 with its key, and make the mailer trust it."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=127.0.0.1")
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(datetime.now(UTC) - timedelta(days=1))
        .not_valid_after(datetime.now(UTC) + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, SHA256())
    )
    path = tmp_path / "smtp.pem"
    path.write_text(certificate.public_bytes(Encoding.PEM).decode() + encode_private_key(key))
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    return path


@pytest.fixture(params=["starttls", "tls"])
async def settings_overrides(request, certificate_path, smtp_sink):
    """Start the server in each SMTP_SECURITY mode. It delivers to `smtp_sink`."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    is_starttls = request.param == "starttls"

    def check_login(_server, _session, _envelope, _mechanism, login):
        is_valid = (login.login.decode(), login.password.decode()) == (USERNAME, PASSWORD)
        return AuthResult(success=is_valid, handled=False)

    def create_protocol():
        return SMTP(
            smtp_sink,
            hostname="localhost",
            tls_context=tls_context if is_starttls else None,
            require_starttls=is_starttls,
            # aiosmtpd recognizes only STARTTLS as encryption.
            auth_require_tls=is_starttls,
            authenticator=check_login,
        )

    async with await asyncio.get_running_loop().create_server(
        create_protocol, "127.0.0.1", 0, ssl=None if is_starttls else tls_context
    ) as server:
        yield {
            "smtp_port": server.sockets[0].getsockname()[1],
            "smtp_security": request.param,
            "smtp_username": USERNAME,
            "smtp_password": PASSWORD,
        }


async def test_code_is_delivered(client, smtp_sink):
    await post_code_request(client)

    assert [email.recipient for email in smtp_sink.emails] == [EMAIL]


async def test_wrong_password_is_an_outage(client, settings):
    settings.smtp_password = SecretStr("wrong")

    response = await post_code_request(client)

    assert get_error(response) == (503, "service_unavailable")


async def test_untrusted_certificate_is_an_outage(client, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    response = await post_code_request(client)

    assert get_error(response) == (503, "service_unavailable")
