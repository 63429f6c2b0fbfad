import pytest


@pytest.fixture
def model_base_url(unused_tcp_port):
    return f"http://127.0.0.1:{unused_tcp_port}/v1"
