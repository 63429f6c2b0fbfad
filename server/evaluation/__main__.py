"""`python -m evaluation` runs the prompt cases against the provider at MODEL_BASE_URL."""

import asyncio

from app.core.settings import ModelSettings, load_settings
from evaluation.runner import run_evaluation

if __name__ == "__main__":
    has_passed = asyncio.run(run_evaluation(load_settings(ModelSettings)))
    raise SystemExit(0 if has_passed else 1)
