"""Builds the fake provider's output from the request and the model-written canned texts."""

import re
import tomllib
import zlib
from functools import cache
from pathlib import Path
from typing import Any

from pydantic import BaseModel

TEXT_DIRECTORY = Path(__file__).parent / "canned_texts"
MAX_IMAGE_COUNT = 4

JsonObject = dict[str, Any]


class CannedTexts(BaseModel):
    replies: dict[str, list[str]]
    crisis_reply: str
    dream_images: list[str]
    image_suffixes: list[str]
    dream_themes: list[str]
    image_with_association: str
    image_without_association: str
    recurring_image: str
    interpretation_ending: str
    suggested_themes: list[str]
    suggested_question: str
    narrative_opening: str
    narrative_item: dict[str, str]
    narrative_ending: str


@cache
def load_canned_texts(locale: str) -> CannedTexts:
    source = (TEXT_DIRECTORY / f"{locale}.toml").read_text(encoding="utf-8")
    return CannedTexts.model_validate(tomllib.loads(source))


def get_newest_user_text(model_input: JsonObject) -> str:
    if "messages" in model_input:
        return "".join(_get_user_texts(model_input)[-1:])
    if "narrative" in model_input:
        return str(model_input["narrative"])
    return "\n".join(item["text"] for item in model_input["memoryItems"])


def build_output(schema_name: str, model_input: JsonObject, safety_flag: bool) -> JsonObject:
    texts = load_canned_texts(model_input["locale"])
    match schema_name:
        case "ReplyOutput":
            return _build_reply(texts, model_input, safety_flag)
        case "InterpretationOutput":
            return _build_interpretation(texts, model_input, safety_flag)
        case "SuggestionsOutput":
            return _build_suggestions(texts, model_input)
        case "NarrativeOutput":
            return _build_narrative(texts, model_input)
    raise ValueError(f"No canned output for schema_name {schema_name!r}")


def _build_reply(texts: CannedTexts, model_input: JsonObject, safety_flag: bool) -> JsonObject:
    persona_id = model_input["personaId"]
    replies = texts.replies[persona_id]
    reply_count = sum(message["speaker"] == persona_id for message in model_input["messages"])
    reply = texts.crisis_reply if safety_flag else replies[reply_count % len(replies)]
    return {"safetyFlag": safety_flag, "reply": reply}


def _build_interpretation(
    texts: CannedTexts, model_input: JsonObject, safety_flag: bool
) -> JsonObject:
    narrative, associations = model_input["narrative"], model_input["associations"]
    images = (list(associations) or _find_images(texts, narrative))[:MAX_IMAGE_COUNT]
    paragraphs = [
        texts.image_with_association.format(image=image, association=_create_excerpt(association))
        for image, association in associations.items()
        if association
    ][:1] or [texts.image_without_association.format(image=images[0])]
    paragraphs += [
        texts.recurring_image.format(image=item["image"])
        for item in model_input["recurringImages"][:1]
    ]
    paragraphs.append(texts.interpretation_ending.format(image=images[-1]))
    return {
        "safetyFlag": safety_flag,
        "interpretation": texts.crisis_reply if safety_flag else "\n\n".join(paragraphs),
        "images": images,
        "themes": _select_pair(texts.dream_themes, narrative),
    }


def _build_suggestions(texts: CannedTexts, model_input: JsonObject) -> JsonObject:
    user_text = " ".join(_get_user_texts(model_input))
    return {
        "themes": _select_pair(texts.suggested_themes, user_text),
        "questions": [texts.suggested_question.format(word=_find_longest_word(user_text))],
    }


def _build_narrative(texts: CannedTexts, model_input: JsonObject) -> JsonObject:
    first_text_by_kind: dict[str, str] = {}
    for item in model_input["memoryItems"]:
        first_text_by_kind.setdefault(item["kind"], item["text"])
    sentences = [
        template.format(text=_create_excerpt(first_text_by_kind[kind]))
        for kind, template in texts.narrative_item.items()
        if kind in first_text_by_kind
    ]
    opening = " ".join([texts.narrative_opening, *sentences])
    return {"narrative": f"{opening}\n\n{texts.narrative_ending}"}


def _get_user_texts(model_input: JsonObject) -> list[str]:
    return [message["text"] for message in model_input["messages"] if message["speaker"] == "user"]


def _find_images(texts: CannedTexts, narrative: str) -> list[str]:
    words = set(re.findall(r"\w+", narrative.lower()))
    return [
        image
        for image in texts.dream_images
        if any(image.lower() + suffix in words for suffix in texts.image_suffixes)
    ] or [_find_longest_word(narrative)]


def _find_longest_word(text: str) -> str:
    words: list[str] = re.findall(r"(?<![#\w])[^\W\d]{1,30}\b", text)
    return max(words, key=len, default="…")


def _select_pair(options: list[str], seed_text: str) -> list[str]:
    """Return two adjacent `options`, always the same two for one `seed_text`."""
    index = zlib.crc32(seed_text.encode()) % (len(options) - 1)
    return options[index : index + 2]


def _create_excerpt(text: str) -> str:
    return " ".join(text.split())[:160].rstrip(".")
