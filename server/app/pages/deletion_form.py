"""The two-step web form that deletes an account: an email address, then the emailed code."""

import math
from typing import Literal

from fastapi import BackgroundTasks, Request
from fastapi.responses import HTMLResponse
from pydantic import BaseModel, TypeAdapter, ValidationError

from app.accounts.service import delete_account
from app.auth.code_emails import send_code
from app.auth.codes import consume_code
from app.auth.errors import InvalidCredentialsError
from app.auth.fields import Code, Email
from app.context import AppContext
from app.core.address_limit import apply_address_limit
from app.core.error_handlers import DATABASE_OUTAGE_ERRORS, convert_to_api_error
from app.core.errors import ApiError, InvalidRequestError, RateLimitedError
from app.core.schemas import Locale
from app.pages.page_texts import PAGE_TEXTS, DeletionTexts
from app.pages.rendering import render_page

DeletionStep = Literal["email", "code", "deleted"]

_email_adapter: TypeAdapter[str] = TypeAdapter(Email)
_code_adapter: TypeAdapter[str] = TypeAdapter(Code)


class DeletionForm(BaseModel):
    """The fields are validated later, so that an error renders beside its input, not as JSON."""

    action: Literal["send_code", "delete"]
    email: str = ""
    code: str = ""


def render_deletion_page(
    context: AppContext, locale: Locale, step: DeletionStep, email: str = "", error_text: str = ""
) -> HTMLResponse:
    return render_page(
        context.settings,
        locale,
        "delete_account.html",
        document=PAGE_TEXTS[locale].deletion,
        step=step,
        email=email,
        error_text=error_text,
    )


async def handle_deletion_form(
    context: AppContext,
    request: Request,
    background_tasks: BackgroundTasks,
    locale: Locale,
    form: DeletionForm,
) -> HTMLResponse:
    try:
        email = _validate_field(_email_adapter, form.email, InvalidRequestError)
        await apply_address_limit(request)
        if form.action == "send_code":
            await send_code(context, background_tasks, email, locale, "account_deletion")
            return render_deletion_page(context, locale, "code", email)
        code = _validate_field(_code_adapter, form.code, InvalidCredentialsError)
        await consume_code(context, email, "account_deletion", code)
        await delete_account(context, email)
        return render_deletion_page(context, locale, "deleted", email)
    except (ApiError, *DATABASE_OUTAGE_ERRORS) as error:
        return _render_error(context, locale, form, convert_to_api_error(error))


def _validate_field(adapter: TypeAdapter[str], value: str, error_class: type[ApiError]) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError:
        raise error_class from None


def _render_error(
    context: AppContext, locale: Locale, form: DeletionForm, error: ApiError
) -> HTMLResponse:
    # After a refused resend, or a double tap on the first button, the earlier code still works.
    has_code = form.action == "delete" or isinstance(error, RateLimitedError)
    error_text = _describe_error(PAGE_TEXTS[locale].deletion, error)
    response = render_deletion_page(
        context, locale, "code" if has_code else "email", form.email, error_text
    )
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def _describe_error(texts: DeletionTexts, error: ApiError) -> str:
    if isinstance(error, InvalidRequestError):
        return texts.invalid_email
    if isinstance(error, InvalidCredentialsError):
        return texts.invalid_code
    if isinstance(error, RateLimitedError):
        return texts.rate_limited.format(minutes=math.ceil(int(error.headers["Retry-After"]) / 60))
    return texts.unavailable
