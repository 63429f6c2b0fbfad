from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base

UsageKind = Literal[
    "persona_message",
    "interpretation",
    "suggestion",
    "weekly_narrative",
    "narrative",
    "report",
    "refund",
]


class UsageCounter(Base):
    """How many requests of one kind an account made in the period that ends at `resets_at`.

    The next period reuses the row, so the server keeps no history of when someone wrote.
    """

    __tablename__ = "usage_counters"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[UsageKind] = mapped_column(Text, primary_key=True)
    request_count: Mapped[int]
    resets_at: Mapped[datetime]
