"""Accumulates the chunks of one streamed chat completion into a JSON document."""

from contextlib import suppress

from pydantic import BaseModel, JsonValue, ValidationError
from pydantic_core import from_json

from app.llm.errors import InvalidOutputError, ProviderFailedError, ProviderRefusedError
from app.llm.prompt import OutputT

# Bounds the parsing work when a provider ignores `max_completion_tokens`.
MAX_DOCUMENT_LENGTH = 64_000


class Delta(BaseModel, frozen=True):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    delta: Delta = Delta()
    finish_reason: str | None = None


class Chunk(BaseModel):
    choices: list[Choice] | None = None
    error: JsonValue = None


class StreamedCompletion:
    """Errors never quote the provider, whose messages can repeat the user's text."""

    def __init__(self) -> None:
        self.is_finished = False
        # The document's fields so far. The last string can be incomplete.
        self.partial_fields: dict[str, object] = {}
        self._document = ""

    @property
    def safety_flag(self) -> bool:
        return self.partial_fields.get("safetyFlag") is True

    def add_chunk(self, chunk_json: str) -> None:
        try:
            chunk = Chunk.model_validate_json(chunk_json)
        except ValidationError:
            raise ProviderFailedError("invalid chunk") from None
        if chunk.error is not None:
            raise ProviderFailedError("error chunk")
        if not chunk.choices:
            return
        choice = chunk.choices[0]
        if choice.delta.content:
            self._append_content(choice.delta.content)
        if choice.delta.refusal or choice.finish_reason == "content_filter":
            raise ProviderRefusedError
        if choice.finish_reason == "length":
            raise ProviderFailedError("output reached max_completion_tokens")
        self.is_finished = choice.finish_reason == "stop"

    def parse_output(self, output_class: type[OutputT]) -> OutputT:
        if not self.is_finished:
            raise ProviderFailedError('stream ended without finish_reason "stop"')
        try:
            return output_class.model_validate_json(self._document)
        except ValidationError:
            raise InvalidOutputError from None

    def _append_content(self, content: str) -> None:
        self._document += content
        if len(self._document) > MAX_DOCUMENT_LENGTH:
            raise ProviderFailedError(f"output exceeds {MAX_DOCUMENT_LENGTH} characters")
        # parse_output reports an invalid document.
        with suppress(ValueError):
            fields = from_json(self._document, allow_partial="trailing-strings")
            if isinstance(fields, dict):
                self.partial_fields = fields
