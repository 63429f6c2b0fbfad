from datetime import timedelta

from app.usage.models import UsageCounter


async def set_request_count(context, account, kind, request_count):
    """Store a counter whose period ends in one hour."""
    counter = UsageCounter(
        account_id=account.id,
        kind=kind,
        request_count=request_count,
        resets_at=context.get_current_time() + timedelta(hours=1),
    )
    async with context.session_factory.begin() as session:
        session.add(counter)


async def get_usage(client, account):
    return (await client.get("/account", headers=account.headers)).json()["usage"]


async def get_message_count(client, account):
    return (await get_usage(client, account))["personaMessages"]["count"]
