"""These tests build the production verifiers and never call them."""

import pytest

from app.subscriptions.stores import create_purchase_verifiers
from tests.support.mock_apple import create_apple_settings
from tests.support.mock_google import create_google_settings


@pytest.fixture
def environment(monkeypatch, tmp_path):
    fields = [*create_apple_settings(tmp_path), *create_google_settings(tmp_path, "unused:")]
    environment = {name.upper(): str(value) for name, value in fields}
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    return environment


def test_each_store_with_credentials_has_a_verifier(environment):
    assert set(create_purchase_verifiers()) == {"apple", "google"}


def test_store_with_empty_credentials_has_no_verifier(environment, monkeypatch):
    monkeypatch.setenv("GOOGLE_PACKAGE_NAME", "")
    monkeypatch.setenv("GOOGLE_SERVICE_ACCOUNT_FILE", "")

    assert set(create_purchase_verifiers()) == {"apple"}


@pytest.mark.parametrize("name", ["APPLE_KEY_ID", "GOOGLE_PACKAGE_NAME"])
def test_partial_credentials_name_the_missing_variable(environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_purchase_verifiers()


@pytest.mark.parametrize("name", ["APPLE_PRIVATE_KEY_FILE", "GOOGLE_SERVICE_ACCOUNT_FILE"])
def test_invalid_key_file_names_its_variable(environment, monkeypatch, tmp_path, name):
    key_path = tmp_path / "invalid"
    key_path.write_text("{}")
    monkeypatch.setenv(name, str(key_path))

    with pytest.raises(SystemExit, match=name):
        create_purchase_verifiers()
