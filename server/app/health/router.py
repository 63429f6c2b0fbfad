from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.context import Context
from app.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(context: Context) -> HealthResponse:
    async with context.session_factory.begin() as session:
        await session.execute(select(1))
    return HealthResponse(status="ok")
