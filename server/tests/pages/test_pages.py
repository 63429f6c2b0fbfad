import re

import pytest

from app.pages.page_texts import PAGE_TEXTS

PATHS = ["/legal/terms", "/legal/privacy", "/legal/crisis-protocol", "/delete-account"]


def get_structure(value):
    """Replace each string in `value` with its placeholders and numbers."""
    if isinstance(value, dict):
        return {key: get_structure(item) for key, item in value.items()}
    if isinstance(value, list):
        return [get_structure(item) for item in value]
    return sorted(re.findall(r"\{\w*\}|\d+", value))


@pytest.mark.parametrize("locale", ["mk", "it", "es", "de"])
def test_translation_has_the_paragraphs_placeholders_and_numbers_of_english(locale):
    expected = get_structure(PAGE_TEXTS["en"].model_dump())

    assert get_structure(PAGE_TEXTS[locale].model_dump()) == expected


@pytest.mark.parametrize(
    ("path", "locale", "title"),
    [
        ("/legal/terms", "en", "Terms of use"),
        ("/legal/terms", "it", "Termini d’uso"),
        ("/legal/privacy", "mk", "Политика за приватност"),
        ("/legal/crisis-protocol", "es", "Protocolo de crisis"),
        ("/delete-account", "de", "Konto löschen"),
    ],
)
async def test_page_is_in_the_requested_language(client, path, locale, title):
    response = await client.get(path, params={"locale": locale})

    assert f"<h1>{title}</h1>" in response.text


@pytest.mark.parametrize(
    ("locale", "accept_language", "expected"),
    [
        ("DE-at", "it", "de"),
        ("", "fr-FR, es;q=0.8, en;q=0.5", "es"),
        ("fr", "", "en"),
    ],
)
async def test_language_falls_back_to_the_header_and_then_to_english(
    client, locale, accept_language, expected
):
    response = await client.get(
        "/legal/terms", params={"locale": locale}, headers={"Accept-Language": accept_language}
    )

    assert f'<html lang="{expected}">' in response.text


@pytest.mark.parametrize("expected", ["Test Operator", "operator@example.com", "Test Provider"])
async def test_privacy_page_shows_the_configured_names(client, expected):
    assert expected in (await client.get("/legal/privacy")).text


@pytest.mark.parametrize("settings_overrides", [{"operator_name": "<b>A & {B}</b>"}])
async def test_configured_names_stay_text(client):
    response = await client.get("/legal/terms")

    assert "provided by &lt;b&gt;A &amp; {B}&lt;/b&gt;." in response.text


@pytest.mark.parametrize("path", PATHS)
async def test_page_allows_no_external_asset(client, path):
    response = await client.get(path)

    assert response.headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert re.findall(r'(?:src|href)="(?:https?:)?//|url\(', response.text) == []
