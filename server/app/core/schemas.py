"""The base model and field types that every API schema shares."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from typing_extensions import TypeAliasType

MAX_BODY_BYTES = 1024 * 1024

# TypeAliasType makes an alias a named OpenAPI component, so the app gets a type for it.
Locale = TypeAliasType("Locale", Literal["en", "mk", "it", "es", "de"])
PersonaId = TypeAliasType("PersonaId", Literal["mirror", "shadow", "wise", "child", "anima"])
Entitlement = TypeAliasType("Entitlement", Literal["free", "premium"])


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )
