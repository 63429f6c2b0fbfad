from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base
from app.subscriptions.verifier import Store


class Subscription(Base):
    """The store purchase that an account's entitlement comes from."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "purchase_id"),)

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    store: Mapped[Store] = mapped_column(Text)
    purchase_id: Mapped[str]
    purchase_token: Mapped[str]
    expires_at: Mapped[datetime]
    next_check_at: Mapped[datetime]
