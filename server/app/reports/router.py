from fastapi import APIRouter

from app.auth.dependencies import CurrentAccount
from app.context import Context
from app.core.errors import describe_errors
from app.reports import service
from app.reports.schemas import ReportRequest
from app.usage.errors import FairUseLimitReachedError

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=204, responses=describe_errors(FairUseLimitReachedError))
async def create_report(context: Context, account: CurrentAccount, body: ReportRequest) -> None:
    await service.create_report(context, account, body)
