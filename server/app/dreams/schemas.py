from typing import Annotated

from pydantic import Field

from app.core.schemas import ApiModel, Locale
from app.llm.fields import constrain_text

MAX_DREAM_LENGTH = 20_000
MAX_ASSOCIATION_COUNT = 20
MAX_ASSOCIATION_LENGTH = 2000
MAX_RECURRING_IMAGE_COUNT = 50
MAX_TAG_LENGTH = 80
MAX_INTERPRETATION_LENGTH = 8000

# Not stripped: as a key of `associations`, that could merge two entries.
Image = Annotated[str, Field(min_length=1, max_length=MAX_TAG_LENGTH)]
Association = Annotated[str, Field(max_length=MAX_ASSOCIATION_LENGTH)]


class RecurringImage(ApiModel):
    """An image of this dream, and the number of earlier dreams that contain it."""

    image: Image
    dream_count: Annotated[int, Field(ge=1, le=1_000_000)]


class InterpretRequest(ApiModel):
    """`associations` maps each image to its text. The free plan ignores `recurringImages`."""

    narrative: Annotated[str, constrain_text(MAX_DREAM_LENGTH)]
    associations: Annotated[dict[Image, Association], Field(max_length=MAX_ASSOCIATION_COUNT)]
    recurring_images: Annotated[list[RecurringImage], Field(max_length=MAX_RECURRING_IMAGE_COUNT)]
    locale: Locale


class InterpretResponse(ApiModel):
    interpretation: str
    images: list[str]
    themes: list[str]
    safety_flag: bool
