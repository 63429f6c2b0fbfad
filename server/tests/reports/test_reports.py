import pytest
from sqlalchemy import select

from app.dreams.schemas import MAX_INTERPRETATION_LENGTH
from app.reports.models import Report
from app.usage.plans import REPORTS_PER_DAY
from tests.support.ai_requests import build_report_request, post_request
from tests.support.responses import get_error
from tests.support.usage import set_request_count


async def list_reports(context):
    query = select(Report.account_id, Report.kind, Report.text, Report.locale, Report.created_at)
    async with context.session_factory() as session:
        return (await session.execute(query)).all()


@pytest.mark.parametrize("kind", ["reply", "interpretation", "suggestion", "narrative"])
async def test_report_is_stored(client, context, account, clock, kind):
    text = "Груб одговор'); --"

    await post_request(client, account, "/reports", kind=kind, text=text, locale="mk")

    assert await list_reports(context) == [(account.id, kind, text, "mk", clock.now)]


async def test_nul_is_stored_as_a_replacement_character(client, context, account):
    await post_request(client, account, "/reports", text="a\0b")

    assert [report.text for report in await list_reports(context)] == ["a\ufffdb"]


@pytest.mark.parametrize(
    ("length", "expected_status"),
    [(0, 422), (MAX_INTERPRETATION_LENGTH, 204), (MAX_INTERPRETATION_LENGTH + 1, 422)],
)
async def test_report_holds_up_to_the_longest_output(client, account, length, expected_status):
    response = await post_request(client, account, "/reports", text="a" * length)

    assert response.status_code == expected_status


async def test_report_requires_a_token(client):
    response = await client.post("/reports", json=build_report_request())

    assert get_error(response) == (401, "unauthorized")


async def test_reports_have_a_daily_cap(client, context, account):
    await set_request_count(context, account, "report", REPORTS_PER_DAY)

    response = await post_request(client, account, "/reports")

    assert get_error(response) == (402, "fair_use_limit_reached")
