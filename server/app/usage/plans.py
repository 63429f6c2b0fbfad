"""The only definition of the plan limits. The app reads them from GET /account."""

from app.core.schemas import Entitlement
from app.usage.schemas import PlanLimits, Plans

PLANS = Plans(
    free=PlanLimits(
        persona_ids=["mirror", "shadow"],
        messages_per_day=20,
        max_message_length=1000,
        interpretations_per_month=3,
        narrative_interval_days=7,
    ),
    premium=PlanLimits(
        persona_ids=["mirror", "shadow", "wise", "child", "anima"],
        messages_per_day=200,
        max_message_length=2000,
        interpretations_per_month=None,
        narrative_interval_days=None,
    ),
)

# Fair-use caps, which apply to both plans and lie far above ordinary use.
SUGGESTIONS_PER_DAY = 20
NARRATIVES_PER_DAY = 10
REPORTS_PER_DAY = 50
REFUNDS_PER_DAY = 50


def get_plan_limits(entitlement: Entitlement) -> PlanLimits:
    return PLANS.premium if entitlement == "premium" else PLANS.free
