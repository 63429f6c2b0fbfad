from typing import Annotated, Literal

from typing_extensions import TypeAliasType

from app.core.schemas import ApiModel, Locale
from app.dreams.schemas import MAX_INTERPRETATION_LENGTH
from app.llm.fields import constrain_text

ReportKind = TypeAliasType(
    "ReportKind", Literal["reply", "interpretation", "suggestion", "narrative"]
)


class ReportRequest(ApiModel):
    kind: ReportKind
    # An interpretation is the longest text that the server returns.
    text: Annotated[str, constrain_text(MAX_INTERPRETATION_LENGTH)]
    locale: Locale
