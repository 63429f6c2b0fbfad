from typing import Annotated

from pydantic import Field

from app.chat.schemas import ChatMessage
from app.core.schemas import ApiModel, Locale
from app.memory.items import MemoryItems

# A full day on the free plan: 20 messages and their replies.
MAX_TRANSCRIPT_MESSAGE_COUNT = 40


class SuggestionsRequest(ApiModel):
    messages: Annotated[
        list[ChatMessage], Field(min_length=1, max_length=MAX_TRANSCRIPT_MESSAGE_COUNT)
    ]
    memory_items: MemoryItems
    locale: Locale


class SuggestionsResponse(ApiModel):
    themes: list[str]
    questions: list[str]


class NarrativeRequest(ApiModel):
    memory_items: Annotated[MemoryItems, Field(min_length=1)]
    locale: Locale


class NarrativeResponse(ApiModel):
    narrative: str
