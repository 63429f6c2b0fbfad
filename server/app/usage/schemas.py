from datetime import datetime

from app.core.schemas import ApiModel, PersonaId


class PlanLimits(ApiModel):
    """What one plan allows. A limit of null means unlimited."""

    persona_ids: list[PersonaId]
    messages_per_day: int
    max_message_length: int
    interpretations_per_month: int | None
    narrative_interval_days: int | None


class Plans(ApiModel):
    free: PlanLimits
    premium: PlanLimits


class PeriodUsage(ApiModel):
    count: int
    resets_at: datetime


class Usage(ApiModel):
    persona_messages: PeriodUsage
    interpretations: PeriodUsage
    # Null when the free plan's narrative is available now.
    narrative_available_at: datetime | None
