"""Loads texts/<locale>.toml. The models make a missing translation an error at start-up."""

import tomllib
from pathlib import Path
from typing import get_args

from pydantic import BaseModel

from app.core.schemas import Locale

TEXT_DIRECTORY = Path(__file__).parent / "texts"


class Section(BaseModel):
    heading: str
    paragraphs: list[str] = []
    list_items: list[str] = []


class Document(BaseModel):
    title: str
    summary: str
    sections: list[Section]


class DeletionTexts(Document):
    email_label: str
    send_code: str
    code_sent: str
    code_label: str
    confirm: str
    resend_code: str
    change_email: str
    deleted_title: str
    deleted: str
    invalid_email: str
    invalid_code: str
    rate_limited: str
    unavailable: str


class PageTexts(BaseModel):
    language_name: str
    languages_label: str
    pages_label: str
    contact: str
    updated: str
    terms: Document
    privacy: Document
    crisis_protocol: Document
    deletion: DeletionTexts


def _load_page_texts(locale: Locale) -> PageTexts:
    source = (TEXT_DIRECTORY / f"{locale}.toml").read_text(encoding="utf-8")
    return PageTexts.model_validate(tomllib.loads(source))


PAGE_TEXTS: dict[Locale, PageTexts] = {
    locale: _load_page_texts(locale) for locale in get_args(Locale.__value__)
}
