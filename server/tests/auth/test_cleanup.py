import asyncio

import pytest
from sqlalchemy.exc import SQLAlchemyError

from app.auth.cleanup import delete_expired_rows, run_periodic_cleanup
from tests.support.tables import read_all_rows


@pytest.mark.parametrize(
    ("elapsed", "expected_tables"),
    [
        ({"minutes": 9}, {"accounts", "auth_sessions", "email_counters", "email_codes"}),
        ({"minutes": 10}, {"accounts", "auth_sessions", "email_counters"}),
        ({"days": 1}, {"accounts", "auth_sessions"}),
        ({"days": 180}, {"accounts"}),
    ],
)
async def test_cleanup_deletes_only_expired_rows(
    context, create_account, request_code, clock, elapsed, expected_tables
):
    await create_account()
    await request_code()
    clock.advance_time(**elapsed)

    await delete_expired_rows(context)

    assert set(await read_all_rows(context)) == expected_tables


async def test_periodic_cleanup_runs_again_after_a_database_error(context, monkeypatch):
    calls = asyncio.Queue()

    async def fail_cleanup(_context):
        calls.put_nowait("failed")
        raise SQLAlchemyError

    monkeypatch.setattr("app.auth.cleanup.delete_expired_rows", fail_cleanup)

    async with asyncio.timeout(10), run_periodic_cleanup(context, interval_seconds=0):
        results = [await calls.get(), await calls.get()]

    assert results == ["failed", "failed"]
