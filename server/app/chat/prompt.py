from app.chat.schemas import ChatMessage, ChatRequest, MessageBody
from app.core.schemas import Entitlement
from app.llm.prompt import ModelOutput, Prompt


class ReplyOutput(ModelOutput):
    # First, so that the flag is streamed before the text and the text is written knowing it.
    safety_flag: bool
    reply: MessageBody


def build_reply_prompt(request: ChatRequest, entitlement: Entitlement) -> Prompt[ReplyOutput]:
    return Prompt(
        section_names=(
            "safety",
            "chat/rules",
            f"chat/personas/{request.persona_id}",
            f"chat/topics/{request.system_prompt_key}",
            *(["chat/premium"] if entitlement == "premium" else []),
        ),
        locale=request.locale,
        model_input={
            "personaId": request.persona_id,
            "memoryItems": request.memory_items,
            "messages": build_transcript(request.messages),
        },
        output_class=ReplyOutput,
        max_completion_tokens=2000,
    )


def build_transcript(messages: list[ChatMessage]) -> list[dict[str, str | None]]:
    """Earlier replies are data too: as assistant turns, a client could forge the model's words."""
    return [
        {"speaker": "user" if message.role == "user" else message.persona_id, "text": message.body}
        for message in messages
    ]
