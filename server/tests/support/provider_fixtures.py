import pytest

from dev.http_server import serve_app
from dev.model_provider import FakeModelProvider


@pytest.fixture
def model_port(unused_tcp_port_factory):
    return unused_tcp_port_factory()


@pytest.fixture
def model_base_url(model_port):
    """Nothing listens here unless the test also uses `model_provider`."""
    return f"http://127.0.0.1:{model_port}/v1"


@pytest.fixture
async def model_provider(model_port):
    provider = FakeModelProvider(stream_seconds=0)
    async with serve_app(provider.app, port=model_port):
        yield provider


@pytest.fixture
def set_model_output(model_provider, monkeypatch):
    """Return a function that replaces the provider's canned output with the given fields."""

    def set_model_output(**output):
        monkeypatch.setattr("dev.model_provider.build_output", lambda *_, **__: output)

    return set_model_output


@pytest.fixture
async def api_url(app):
    """Serve the app on a socket, for tests of WebSockets and client disconnects."""
    async with serve_app(app) as base_url:
        yield base_url
