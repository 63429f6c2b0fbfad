from contextlib import contextmanager

import pytest
from psycopg import sql
from sqlalchemy import NullPool, create_engine, text

from app.core.database import build_driver_url
from dev.databases import execute_on_server
from tests.support.ai_requests import build_stream_message, collect_stream_events
from tests.support.auth_requests import EMAIL, post_code_request
from tests.support.responses import get_error

TERMINATE_OTHER_BACKENDS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
    "WHERE datname = current_database() AND backend_type = 'client backend' "
    "AND pid <> pg_backend_pid()"
)


@contextmanager
def interrupt_database(database_url):
    """Drop the test database's connections, and refuse new ones inside the block."""
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
    try:
        with engine.connect() as connection:
            execute_on_server(database_url, sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS false"))
            connection.execute(TERMINATE_OTHER_BACKENDS)
        yield
    finally:
        execute_on_server(database_url, sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS true"))


async def test_dropped_idle_connections_fail_no_request(client, database_url):
    with interrupt_database(database_url):
        pass

    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/account"])
async def test_database_outage_is_reported(client, account, database_url, path):
    with interrupt_database(database_url):
        response = await client.get(path, headers=account.headers)

    assert get_error(response) == (503, "service_unavailable")


async def test_database_outage_is_reported_on_the_stream(api_url, account, database_url):
    with interrupt_database(database_url):
        [event] = await collect_stream_events(api_url, build_stream_message(account.token))

    assert (event["status"], event["code"]) == (503, "service_unavailable")


async def test_database_outage_shows_a_message_in_the_deletion_form(client, database_url):
    with interrupt_database(database_url):
        response = await client.post(
            "/delete-account", data={"action": "send_code", "email": EMAIL}
        )

    assert response.status_code == 503
    assert "Umbral is unavailable right now." in response.text


async def test_server_recovers_after_a_database_outage(client, database_url):
    with interrupt_database(database_url):
        await post_code_request(client)

    response = await post_code_request(client)

    assert response.status_code == 204


async def test_smtp_outage_is_reported(client, smtp_sink):
    smtp_sink.stop_server()

    response = await post_code_request(client)

    assert get_error(response) == (503, "service_unavailable")


async def test_code_is_sent_without_a_delay_after_an_smtp_outage(client, smtp_sink):
    smtp_sink.stop_server()
    await post_code_request(client)
    await smtp_sink.start_server()

    await post_code_request(client)

    assert [email.recipient for email in smtp_sink.emails] == [EMAIL]


@pytest.mark.parametrize("settings_overrides", [{"smtp_security": "starttls"}])
async def test_code_is_not_sent_when_the_smtp_server_lacks_starttls(client, smtp_sink):
    response = await post_code_request(client)

    assert (response.status_code, smtp_sink.emails) == (503, [])


async def test_refused_email_is_logged_without_its_recipient(client, smtp_sink, caplog):
    async def refuse_email(_server, _session, _envelope):
        return f"550 No mailbox {EMAIL}"

    smtp_sink.handle_DATA = refuse_email

    await post_code_request(client)

    assert caplog.messages == ["Sending through SMTP_HOST failed with SMTPDataError"]
