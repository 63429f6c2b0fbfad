import signal
import subprocess
import sys
from contextlib import contextmanager

import httpx
import pytest

from dev.server_process import SERVER_DIRECTORY
from tests.support.ai_requests import build_chat_request
from tests.support.auth_requests import EMAIL, build_verify_body

COMMAND = [sys.executable, "-m", "dev", "--port", "0", "--temporary-database"]


@contextmanager
def run_entry_point():
    with subprocess.Popen(
        COMMAND, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE, text=True
    ) as process:
        try:
            line = next(line for line in process.stdout if line.startswith("API listening on "))
            yield process, line.split()[-1]
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def dev_client():
    with (
        run_entry_point() as (_process, base_url),
        httpx.Client(base_url=base_url, timeout=60, trust_env=False) as client,
    ):
        yield client


def create_auth_headers(dev_client, **fields):
    token = dev_client.post("/dev/accounts", json=fields).json()["token"]
    return {"Authorization": f"Bearer {token}"}


@pytest.mark.parametrize("entitlement", ["free", "premium"])
def test_seeded_login_signs_in(dev_client, entitlement):
    body = build_verify_body(email=f"{entitlement}@example.com", password=f"umbral-{entitlement}")

    response = dev_client.post("/auth/verify", json=body)

    assert response.json()["account"]["entitlement"] == entitlement


def test_latest_email_has_a_valid_code(dev_client):
    dev_client.post("/auth/request-code", json={"email": EMAIL, "locale": "en"})

    code = dev_client.get("/dev/emails/latest", params={"email": EMAIL}).json()["code"]

    assert dev_client.post("/auth/verify", json=build_verify_body(code=code)).status_code == 200


def test_new_account_has_the_requested_usage(dev_client):
    response = dev_client.post("/dev/accounts", json={"messageCount": 19, "interpretationCount": 2})

    usage = response.json()["account"]["usage"]
    assert (usage["personaMessages"]["count"], usage["interpretations"]["count"]) == (19, 2)


def test_expired_subscription_is_free(dev_client):
    headers = create_auth_headers(dev_client, entitlement="premium")

    dev_client.post("/dev/subscription/expire", headers=headers)

    assert dev_client.get("/account", headers=headers).json()["entitlement"] == "free"


def test_provider_requests_are_filtered_by_text(dev_client):
    headers = create_auth_headers(dev_client)
    for text in ['Реков "вода"', "Another message"]:
        dev_client.post("/chat", json=build_chat_request(text), headers=headers)

    response = dev_client.get("/dev/provider-requests", params={"contains": '"вода"'})

    assert len(response.json()) == 1


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("https://example.com", False)]
)
def test_cors_allows_only_loopback_origins(dev_client, origin, is_allowed):
    response = dev_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_signal_causes_a_clean_exit(signal_number):
    with run_entry_point() as (process, _base_url):
        process.send_signal(signal_number)

        assert process.wait() == 0


def test_unreachable_database_gives_one_line_that_names_the_variable(monkeypatch, unused_tcp_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{unused_tcp_port}/umbral")

    result = subprocess.run(COMMAND, cwd=SERVER_DIRECTORY, capture_output=True, text=True)

    [line] = result.stderr.splitlines()
    assert "DATABASE_URL" in line
    assert result.returncode == 1
