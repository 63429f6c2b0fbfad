from typing import Annotated, Literal, Self

from pydantic import Field, field_validator, model_validator
from typing_extensions import TypeAliasType

from app.core.errors import ErrorResponse
from app.core.schemas import ApiModel, Locale, PersonaId
from app.llm.fields import constrain_text
from app.memory.items import MemoryItems

MAX_MESSAGE_COUNT = 20
MAX_MESSAGE_LENGTH = 2000

SystemPromptKey = TypeAliasType("SystemPromptKey", Literal["dialogue", "dream", "associationTest"])
MessageBody = Annotated[str, constrain_text(MAX_MESSAGE_LENGTH)]


class ChatMessage(ApiModel):
    """`personaId` names the author of a reply. It is ignored when `role` is "user"."""

    role: Literal["user", "persona"]
    persona_id: PersonaId | None = None
    body: MessageBody

    @model_validator(mode="after")
    def check_persona_id(self) -> Self:
        if self.role == "persona" and self.persona_id is None:
            raise ValueError('a message with role "persona" requires personaId')
        return self


class ChatRequest(ApiModel):
    """`messages` is in chronological order and ends with the user's new message."""

    persona_id: PersonaId
    system_prompt_key: SystemPromptKey
    messages: Annotated[list[ChatMessage], Field(min_length=1, max_length=MAX_MESSAGE_COUNT)]
    memory_items: MemoryItems
    locale: Locale

    @field_validator("messages")
    @classmethod
    def check_newest_role(cls, messages: list[ChatMessage]) -> list[ChatMessage]:
        if messages[-1].role != "user":
            raise ValueError('the last message must have role "user"')
        return messages


class ChatResponse(ApiModel):
    reply: str
    safety_flag: bool


class ChatStreamRequest(ApiModel):
    """The client's only message on WS /chat/stream."""

    token: str
    request: ChatRequest


class SafetyFlagEvent(ApiModel):
    type: Literal["safetyFlag"]


class DeltaEvent(ApiModel):
    type: Literal["delta"]
    text: str


class ResultEvent(ChatResponse):
    type: Literal["result"]


class ErrorEvent(ErrorResponse):
    """`status` is the HTTP status that POST /chat returns for the same error."""

    type: Literal["error"]
    status: int


ChatStreamEvent = TypeAliasType(
    "ChatStreamEvent",
    Annotated[SafetyFlagEvent | DeltaEvent | ResultEvent | ErrorEvent, Field(discriminator="type")],
)
