"""Renders a template with one language's texts and the operator's details."""

from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from app.core.schemas import Locale
from app.core.settings import Settings
from app.pages.page_texts import PAGE_TEXTS

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
}

_templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(
    settings: Settings, locale: Locale, template_name: str, **variables: object
) -> HTMLResponse:
    html = _templates.get_template(template_name).render(
        locale=locale,
        texts=PAGE_TEXTS[locale],
        texts_by_locale=PAGE_TEXTS,
        placeholders={
            "operator_name": settings.operator_name,
            "operator_email": settings.operator_email,
            "model_provider_name": settings.model_provider_name,
        },
        **variables,
    )
    return HTMLResponse(html, headers=PAGE_HEADERS)
