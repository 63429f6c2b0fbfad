from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.core.database import Base
from app.core.schemas import Locale
from app.subscriptions.models import Subscription


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    birth_year: Mapped[int]
    locale: Mapped[Locale] = mapped_column(Text)
    # Fixed at sign-up, so that changing the phone's time zone does not reset usage.
    time_zone: Mapped[str]
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime]

    subscription: Mapped[Subscription | None] = relationship(lazy="joined", viewonly=True)
