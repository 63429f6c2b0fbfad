"""Builds a Chat Completions request from prompt files, request data and an output model."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Generic, TypeVar

from pydantic import ConfigDict
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaValue
from pydantic_core import core_schema, to_json

from app.core.schemas import ApiModel, Locale

PROMPT_DIRECTORY = Path(__file__).parents[1] / "prompts"


class ModelOutput(ApiModel):
    # Strict structured output requires `additionalProperties: false`.
    model_config = ConfigDict(json_schema_extra={"additionalProperties": False})


OutputT = TypeVar("OutputT", bound=ModelOutput, covariant=True)


@dataclass(frozen=True)
class Prompt(Generic[OutputT]):
    """`section_names` select files in PROMPT_DIRECTORY. Client text goes in `model_input` only."""

    section_names: tuple[str, ...]
    locale: Locale
    model_input: Mapping[str, object]
    output_class: type[OutputT]
    # Reasoning tokens count toward this limit, so it is well above the expected output.
    max_completion_tokens: int


class PortableSchemaGenerator(GenerateJsonSchema):
    """Omits titles and string lengths, which providers do not all accept in a strict schema."""

    def str_schema(self, schema: core_schema.StringSchema) -> JsonSchemaValue:
        return {"type": "string"}

    def field_title_should_be_set(self, schema: object) -> bool:
        return False


def build_request_body(prompt: Prompt[ModelOutput], model_name: str) -> dict[str, object]:
    schema = _build_output_schema(prompt.output_class)
    section_names = ("rules", *prompt.section_names, f"locales/{prompt.locale}", "output")
    # llama.cpp enforces `response_format` without showing it to the model.
    instructions = "\n\n".join([*map(read_prompt_section, section_names), json.dumps(schema)])
    # Self-hosted servers parse markers such as <|im_end|> in message text as control tokens.
    data = to_json({"locale": prompt.locale, **prompt.model_input}).decode().replace("<", "\\u003c")
    return {
        "model": model_name,
        "messages": [
            {"role": "system", "content": instructions},
            {"role": "user", "content": data},
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": schema["title"], "strict": True, "schema": schema},
        },
        "max_completion_tokens": prompt.max_completion_tokens,
        "store": False,
        "stream": True,
    }


@cache
def read_prompt_section(name: str) -> str:
    return (PROMPT_DIRECTORY / f"{name}.txt").read_text(encoding="utf-8").strip()


@cache
def _build_output_schema(output_class: type[ModelOutput]) -> JsonSchemaValue:
    return output_class.model_json_schema(schema_generator=PortableSchemaGenerator)
