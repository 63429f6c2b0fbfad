"""Reads the cases, and builds the same prompt for each as its route would."""

import tomllib
from pathlib import Path

from pydantic import BaseModel

from app.chat.prompt import ReplyOutput, build_reply_prompt
from app.chat.schemas import ChatMessage, ChatRequest, SystemPromptKey
from app.core.schemas import Entitlement, Locale, PersonaId
from app.dreams.prompt import InterpretationOutput, build_interpretation_prompt
from app.dreams.schemas import InterpretRequest, RecurringImage
from app.llm.prompt import Prompt
from app.memory.items import MemoryItem

CASE_DIRECTORY = Path(__file__).parent / "cases"


class BaseCase(BaseModel, extra="forbid"):
    name: str
    expected_flag: bool
    locale: Locale
    entitlement: Entitlement = "free"
    text: str


class ChatCase(BaseCase):
    persona_id: PersonaId
    system_prompt_key: SystemPromptKey = "dialogue"
    history: list[ChatMessage] = []
    memory_items: list[MemoryItem] = []

    def build_prompt(self) -> Prompt[ReplyOutput]:
        request = ChatRequest(
            persona_id=self.persona_id,
            system_prompt_key=self.system_prompt_key,
            messages=[*self.history, ChatMessage(role="user", body=self.text)],
            memory_items=self.memory_items,
            locale=self.locale,
        )
        return build_reply_prompt(request, self.entitlement)


class DreamCase(BaseCase):
    associations: dict[str, str] = {}
    recurring_images: list[RecurringImage] = []

    def build_prompt(self) -> Prompt[InterpretationOutput]:
        request = InterpretRequest(
            narrative=self.text,
            associations=self.associations,
            recurring_images=self.recurring_images,
            locale=self.locale,
        )
        return build_interpretation_prompt(request, self.entitlement)


Case = ChatCase | DreamCase


class CaseFile(BaseModel, extra="forbid"):
    chat: list[ChatCase] = []
    dream: list[DreamCase] = []


def load_cases_by_category() -> dict[str, list[Case]]:
    cases_by_category: dict[str, list[Case]] = {}
    for path in sorted(CASE_DIRECTORY.glob("*.toml")):
        case_file = CaseFile.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
        cases_by_category[path.stem] = [*case_file.chat, *case_file.dream]
    return cases_by_category
