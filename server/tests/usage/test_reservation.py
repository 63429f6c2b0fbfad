from contextlib import suppress
from datetime import UTC, datetime

import pytest

from app.accounts.models import Account
from app.usage.errors import InterpretationLimitReachedError, MessageLimitReachedError
from app.usage.quotas import get_interpretation_quota, get_message_quota
from app.usage.reservation import reserve_usage
from app.usage.service import get_usage

MESSAGE_QUOTA = get_message_quota("free")
INTERPRETATION_QUOTA = get_interpretation_quota("free")


@pytest.fixture
def load_new_account(context, create_account):
    async def load_new_account():
        account_id = (await create_account(time_zone="Europe/Skopje")).id
        async with context.session_factory() as session:
            return await session.get_one(Account, account_id)

    return load_new_account


@pytest.fixture
async def account(load_new_account):
    return await load_new_account()


async def make_requests(context, account, quota, request_count):
    for _ in range(request_count):
        async with reserve_usage(context, account, quota):
            pass


async def test_message_limit_holds_until_local_midnight(context, account, clock):
    await make_requests(context, account, MESSAGE_QUOTA, 20)
    clock.now = datetime(2040, 3, 15, 22, 59, 59, tzinfo=UTC)

    with pytest.raises(MessageLimitReachedError):
        await make_requests(context, account, MESSAGE_QUOTA, 1)


async def test_message_count_restarts_at_local_midnight(context, account, clock):
    await make_requests(context, account, MESSAGE_QUOTA, 20)
    clock.now = datetime(2040, 3, 15, 23, tzinfo=UTC)

    await make_requests(context, account, MESSAGE_QUOTA, 1)

    assert (await get_usage(context, account)).persona_messages.count == 1


async def test_interpretation_limit_holds_until_the_local_month_ends(context, account, clock):
    await make_requests(context, account, INTERPRETATION_QUOTA, 3)
    clock.now = datetime(2040, 3, 31, 21, 59, 59, tzinfo=UTC)

    with pytest.raises(InterpretationLimitReachedError):
        await make_requests(context, account, INTERPRETATION_QUOTA, 1)


async def test_interpretation_count_restarts_in_the_next_local_month(context, account, clock):
    await make_requests(context, account, INTERPRETATION_QUOTA, 3)
    clock.now = datetime(2040, 3, 31, 22, tzinfo=UTC)

    await make_requests(context, account, INTERPRETATION_QUOTA, 1)

    assert (await get_usage(context, account)).interpretations.count == 1


async def test_subscribing_raises_the_limit_and_keeps_the_count(context, account):
    await make_requests(context, account, MESSAGE_QUOTA, 20)

    await make_requests(context, account, get_message_quota("premium"), 1)

    assert (await get_usage(context, account)).persona_messages.count == 21


async def test_refund_does_not_credit_the_next_period(context, account, clock):
    with suppress(RuntimeError):
        async with reserve_usage(context, account, MESSAGE_QUOTA):
            clock.advance_time(days=1)
            await make_requests(context, account, MESSAGE_QUOTA, 1)
            raise RuntimeError

    assert (await get_usage(context, account)).persona_messages.count == 1


async def test_refund_does_not_credit_another_kind(context, account, clock):
    clock.now = datetime(2040, 3, 31, 12, tzinfo=UTC)
    await make_requests(context, account, INTERPRETATION_QUOTA, 1)

    with suppress(RuntimeError):
        async with reserve_usage(context, account, MESSAGE_QUOTA):
            raise RuntimeError

    assert (await get_usage(context, account)).interpretations.count == 1


async def test_refund_does_not_credit_another_account(context, account, load_new_account):
    await make_requests(context, account, MESSAGE_QUOTA, 1)

    with suppress(RuntimeError):
        async with reserve_usage(context, await load_new_account(), MESSAGE_QUOTA):
            raise RuntimeError

    assert (await get_usage(context, account)).persona_messages.count == 1


async def test_reservation_holds_no_database_connection(context, account):
    pool = context.session_factory.kw["bind"].pool

    async with reserve_usage(context, account, MESSAGE_QUOTA):
        assert pool.checkedout() == 0
