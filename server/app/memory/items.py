"""The memory items that the app sends with a request."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator
from typing_extensions import TypeAliasType

from app.core.schemas import ApiModel
from app.llm.fields import constrain_text

MAX_MEMORY_ITEM_COUNT = 15
MAX_THEME_OR_QUESTION_LENGTH = 2000
MAX_NARRATIVE_LENGTH = 4000

MemoryKind = TypeAliasType("MemoryKind", Literal["theme", "question", "narrative"])
MemoryText = Annotated[str, constrain_text(MAX_NARRATIVE_LENGTH)]


class MemoryItem(ApiModel):
    """A theme or question holds up to 2,000 code points, and a narrative up to 4,000."""

    kind: MemoryKind
    text: MemoryText

    @model_validator(mode="after")
    def check_text_length(self) -> Self:
        if self.kind != "narrative" and len(self.text) > MAX_THEME_OR_QUESTION_LENGTH:
            raise ValueError(f"text exceeds {MAX_THEME_OR_QUESTION_LENGTH} code points")
        return self


MemoryItems = Annotated[list[MemoryItem], Field(max_length=MAX_MEMORY_ITEM_COUNT)]
