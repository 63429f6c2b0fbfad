from typing import Annotated

from app.core.schemas import Entitlement
from app.dreams.schemas import MAX_INTERPRETATION_LENGTH, MAX_TAG_LENGTH, InterpretRequest
from app.llm.fields import constrain_text, normalize_phrases
from app.llm.prompt import ModelOutput, Prompt


class InterpretationOutput(ModelOutput):
    safety_flag: bool
    interpretation: Annotated[str, constrain_text(MAX_INTERPRETATION_LENGTH)]
    images: Annotated[list[str], normalize_phrases(max_count=8, max_length=MAX_TAG_LENGTH)]
    themes: Annotated[list[str], normalize_phrases(max_count=4, max_length=MAX_TAG_LENGTH)]


def build_interpretation_prompt(
    request: InterpretRequest, entitlement: Entitlement
) -> Prompt[InterpretationOutput]:
    is_premium = entitlement == "premium"
    return Prompt(
        section_names=("safety", "dreams/rules", *(["dreams/premium"] if is_premium else [])),
        locale=request.locale,
        model_input={
            "narrative": request.narrative,
            "associations": request.associations,
            "recurringImages": request.recurring_images if is_premium else [],
        },
        output_class=InterpretationOutput,
        max_completion_tokens=4000,
    )
