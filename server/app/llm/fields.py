"""Field constraints that the AI requests and the model's output share."""

from pydantic import AfterValidator, StringConstraints


def constrain_text(max_length: int) -> StringConstraints:
    """Strip surrounding whitespace, then require 1 to `max_length` code points."""
    return StringConstraints(strip_whitespace=True, min_length=1, max_length=max_length)


def normalize_phrases(max_count: int, max_length: int) -> AfterValidator:
    """Keep the first `max_count` distinct phrases of 1 to `max_length` code points.

    Other phrases are dropped, so that one unusable list item does not fail the whole output.
    """

    def select_phrases(phrases: list[str]) -> list[str]:
        phrases_by_key: dict[str, str] = {}
        for raw_phrase in phrases:
            phrase = " ".join(raw_phrase.split())
            if 0 < len(phrase) <= max_length:
                phrases_by_key.setdefault(phrase.casefold(), phrase)
        return list(phrases_by_key.values())[:max_count]

    return AfterValidator(select_phrases)
