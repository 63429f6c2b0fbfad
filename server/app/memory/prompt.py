from typing import Annotated

from app.chat.prompt import build_transcript
from app.llm.fields import normalize_phrases
from app.llm.prompt import ModelOutput, Prompt
from app.memory.items import MAX_THEME_OR_QUESTION_LENGTH, MemoryText
from app.memory.schemas import NarrativeRequest, SuggestionsRequest

Candidates = Annotated[
    list[str], normalize_phrases(max_count=3, max_length=MAX_THEME_OR_QUESTION_LENGTH)
]


class SuggestionsOutput(ModelOutput):
    themes: Candidates
    questions: Candidates


class NarrativeOutput(ModelOutput):
    narrative: MemoryText


def build_suggestions_prompt(request: SuggestionsRequest) -> Prompt[SuggestionsOutput]:
    return Prompt(
        section_names=("memory/suggestions",),
        locale=request.locale,
        model_input={
            "memoryItems": request.memory_items,
            "messages": build_transcript(request.messages),
        },
        output_class=SuggestionsOutput,
        max_completion_tokens=2000,
    )


def build_narrative_prompt(request: NarrativeRequest) -> Prompt[NarrativeOutput]:
    return Prompt(
        section_names=("memory/narrative",),
        locale=request.locale,
        model_input={"memoryItems": request.memory_items},
        output_class=NarrativeOutput,
        max_completion_tokens=3000,
    )
