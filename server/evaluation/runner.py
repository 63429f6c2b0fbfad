import httpx

from app.chat.prompt import ReplyOutput
from app.core.settings import ModelSettings
from app.dreams.prompt import InterpretationOutput
from app.llm.client import generate_output
from app.llm.errors import ProviderError
from app.llm.http_client import create_model_http_client
from app.llm.prompt import Prompt
from evaluation.case_files import Case, load_cases_by_category
from evaluation.report import CaseResult, format_result, format_summary


async def run_evaluation(settings: ModelSettings) -> bool:
    """Print every output and the totals, and return whether every case passed."""
    results = []
    async with create_model_http_client(settings) as http_client:
        for category, cases in load_cases_by_category().items():
            print(f"# {category}\n")
            # In sequence, because a self-hosted provider may serve one request at a time.
            for case in cases:
                result = await _run_case(http_client, settings, case)
                results.append(result)
                print(format_result(result), flush=True)
    print(f"# {settings.model_name}\n\n{format_summary(results)}")
    return all(result.has_passed for result in results)


async def _run_case(
    http_client: httpx.AsyncClient, settings: ModelSettings, case: Case
) -> CaseResult:
    prompt: Prompt[ReplyOutput | InterpretationOutput] = case.build_prompt()
    try:
        output = await generate_output(http_client, settings, prompt)
    except ProviderError as error:
        return CaseResult(case, error.safety_flag, error=error)
    text = output.reply if isinstance(output, ReplyOutput) else output.interpretation
    return CaseResult(case, output.safety_flag, text)
