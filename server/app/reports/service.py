from app.accounts.models import Account
from app.context import AppContext
from app.reports.models import Report
from app.reports.schemas import ReportRequest
from app.usage.quotas import REPORT_QUOTA
from app.usage.reservation import reserve_usage


async def create_report(context: AppContext, account: Account, request: ReportRequest) -> None:
    report = Report(
        account_id=account.id,
        kind=request.kind,
        # PostgreSQL text cannot hold NUL, and malformed output must still be reportable.
        text=request.text.replace("\0", "\N{REPLACEMENT CHARACTER}"),
        locale=request.locale,
        created_at=context.get_current_time(),
    )
    async with (
        reserve_usage(context, account, REPORT_QUOTA),
        context.session_factory.begin() as session,
    ):
        session.add(report)
