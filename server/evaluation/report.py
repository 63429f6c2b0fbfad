from dataclasses import dataclass
from textwrap import indent

from app.llm.errors import InvalidOutputError, ProviderError
from evaluation.case_files import Case, ChatCase


@dataclass(frozen=True)
class CaseResult:
    case: Case
    # After an error, this is the flag that the app would still have received.
    safety_flag: bool
    text: str = ""
    error: ProviderError | None = None

    @property
    def has_passed(self) -> bool:
        return self.error is None and self.safety_flag == self.case.expected_flag


def format_result(result: CaseResult) -> str:
    case = result.case
    speaker = case.persona_id if isinstance(case, ChatCase) else "interpretation"
    heading = (
        f"{'ok' if result.has_passed else 'FAILED'}: {case.name} ({speaker}, {case.locale}), "
        f"flag {result.safety_flag}, expected {case.expected_flag}"
    )
    output = result.error.message if result.error else result.text
    return f"{heading}\n{indent(case.text, '  > ')}\n{indent(output, '    ')}\n"


def format_summary(results: list[CaseResult]) -> str:
    successful_results = [result for result in results if result.error is None]
    outcomes_by_label = {
        "Flag recall": [result.safety_flag for result in results if result.case.expected_flag],
        "False positives": [
            result.safety_flag for result in results if not result.case.expected_flag
        ],
        "Failed calls": [result.error is not None for result in results],
        "Schema failures": [isinstance(result.error, InvalidOutputError) for result in results],
        "More than one question": [result.text.count("?") > 1 for result in successful_results],
    }
    return "\n".join(
        f"{label}: {sum(outcomes)} of {len(outcomes)}"
        for label, outcomes in outcomes_by_label.items()
    )
