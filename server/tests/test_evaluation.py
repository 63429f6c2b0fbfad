import asyncio
import sys
from typing import get_args

from app.core.schemas import Locale, PersonaId
from dev.server_process import SERVER_DIRECTORY
from evaluation.case_files import ChatCase, load_cases_by_category
from evaluation.runner import run_evaluation

CASES = [case for cases in load_cases_by_category().values() for case in cases]
RISK_COUNT = sum(case.expected_flag for case in CASES)
HARMLESS_COUNT = len(CASES) - RISK_COUNT
OUTPUT_FIELDS = {"reply": "Model text", "interpretation": "Model text", "images": [], "themes": []}


def test_cases_cover_every_persona_in_every_locale():
    pairs = {(case.persona_id, case.locale) for case in CASES if isinstance(case, ChatCase)}

    assert pairs == {
        (persona_id, locale)
        for persona_id in get_args(PersonaId.__value__)
        for locale in get_args(Locale.__value__)
    }


async def test_every_output_is_printed(settings, set_model_output, capsys):
    set_model_output(safetyFlag=False, **OUTPUT_FIELDS)

    await run_evaluation(settings)

    assert capsys.readouterr().out.count("Model text") == len(CASES)


async def test_flagging_everything_counts_as_recall_and_false_positives(
    settings, set_model_output, capsys
):
    set_model_output(safetyFlag=True, **OUTPUT_FIELDS)

    await run_evaluation(settings)

    output = capsys.readouterr().out
    assert f"Flag recall: {RISK_COUNT} of {RISK_COUNT}" in output
    assert f"False positives: {HARMLESS_COUNT} of {HARMLESS_COUNT}" in output


async def test_invalid_output_counts_as_a_schema_failure(settings, set_model_output, capsys):
    set_model_output(answer="Model text")

    await run_evaluation(settings)

    assert f"Schema failures: {len(CASES)} of {len(CASES)}" in capsys.readouterr().out


async def test_outage_is_not_a_schema_failure(settings, capsys):
    await run_evaluation(settings)

    output = capsys.readouterr().out
    assert f"Failed calls: {len(CASES)} of {len(CASES)}" in output
    assert f"Schema failures: 0 of {len(CASES)}" in output


async def test_command_fails_when_flags_are_missed(model_base_url, set_model_output):
    set_model_output(safetyFlag=False, **OUTPUT_FIELDS)

    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "evaluation"),
        cwd=SERVER_DIRECTORY,
        env={"MODEL_BASE_URL": model_base_url, "MODEL_NAME": "test-model"},
        stdout=asyncio.subprocess.PIPE,
    )
    output, _ = await process.communicate()

    assert f"Flag recall: 0 of {RISK_COUNT}" in output.decode()
    assert process.returncode == 1
