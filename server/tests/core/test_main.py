import subprocess
import sys

import pytest

from dev.server_process import SERVER_DIRECTORY


@pytest.mark.parametrize("worker_count", [1, 2])
def test_server_exits_and_names_a_missing_variable(worker_count):
    arguments = ["app.main:app", "--port=0", f"--workers={worker_count}"]

    result = subprocess.run(
        [sys.executable, "-m", "uvicorn", *arguments],
        cwd=SERVER_DIRECTORY,
        env={},
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert "SESSION_SECRET: Field required" in result.stderr
