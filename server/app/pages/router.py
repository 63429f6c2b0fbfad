"""The public web pages. They are for browsers, so the OpenAPI schema leaves them out."""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form, Request
from fastapi.responses import HTMLResponse

from app.context import Context
from app.pages.deletion_form import DeletionForm, handle_deletion_form, render_deletion_page
from app.pages.locale import PageLocale
from app.pages.page_texts import PAGE_TEXTS
from app.pages.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/legal/terms")
async def get_terms_page(context: Context, locale: PageLocale) -> HTMLResponse:
    document = PAGE_TEXTS[locale].terms
    return render_page(context.settings, locale, "document.html", document=document)


@router.get("/legal/privacy")
async def get_privacy_page(context: Context, locale: PageLocale) -> HTMLResponse:
    document = PAGE_TEXTS[locale].privacy
    return render_page(context.settings, locale, "document.html", document=document)


@router.get("/legal/crisis-protocol")
async def get_crisis_protocol_page(context: Context, locale: PageLocale) -> HTMLResponse:
    document = PAGE_TEXTS[locale].crisis_protocol
    return render_page(context.settings, locale, "document.html", document=document)


@router.get("/delete-account")
async def get_deletion_page(context: Context, locale: PageLocale) -> HTMLResponse:
    return render_deletion_page(context, locale, "email")


@router.post("/delete-account")
async def submit_deletion_form(
    context: Context,
    request: Request,
    background_tasks: BackgroundTasks,
    locale: PageLocale,
    form: Annotated[DeletionForm, Form()],
) -> HTMLResponse:
    return await handle_deletion_form(context, request, background_tasks, locale, form)
