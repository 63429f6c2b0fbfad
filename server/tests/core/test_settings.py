import pytest

from app.core.settings import Settings, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://127.0.0.1/umbral",
    "SESSION_SECRET": "s" * 32,
    "SMTP_HOST": "127.0.0.1",
    "SMTP_PORT": "587",
    "SMTP_SENDER": "umbral@example.com",
    "MODEL_BASE_URL": "http://127.0.0.1/v1",
    "MODEL_NAME": "test-model",
    "MODEL_PROVIDER_NAME": "Test Provider",
    "OPERATOR_NAME": "Test Operator",
    "OPERATOR_EMAIL": "operator@example.com",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.setenv(field_name.upper(), REQUIRED_VARIABLES.get(field_name.upper(), ""))


def test_smtp_uses_starttls_by_default():
    assert load_settings(Settings).smtp_security == "starttls"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", "s" * 31),
        ("DATABASE_URL", "mysql://user:password@127.0.0.1/umbral"),
        ("SMTP_PORT", "70000"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings(Settings)

    assert value not in str(exit_info.value)


def test_unparsable_address_limit_is_refused(monkeypatch):
    monkeypatch.setenv("AUTH_ADDRESS_LIMIT", "twenty")

    with pytest.raises(SystemExit, match="AUTH_ADDRESS_LIMIT"):
        load_settings(Settings)
