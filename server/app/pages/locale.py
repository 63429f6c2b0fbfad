"""Chooses a page's language."""

import re
from typing import Annotated

from fastapi import Depends, Header

from app.core.schemas import Locale
from app.pages.page_texts import PAGE_TEXTS


async def select_locale(locale: str = "", accept_language: Annotated[str, Header()] = "") -> Locale:
    """Return the first supported language of `?locale=` and Accept-Language, or else English."""
    for language_tag in [locale, *accept_language.split(",")]:
        language = re.split(r"[-_;]", language_tag)[0].strip().lower()
        if language in PAGE_TEXTS:
            return language
    return "en"


PageLocale = Annotated[Locale, Depends(select_locale)]
