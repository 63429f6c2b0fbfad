from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base
from app.core.schemas import Locale
from app.reports.schemas import ReportKind


class Report(Base):
    """An AI text that a user chose to report: the only journal text that the server stores."""

    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[ReportKind] = mapped_column(Text)
    text: Mapped[str]
    locale: Mapped[Locale] = mapped_column(Text)
    created_at: Mapped[datetime]
