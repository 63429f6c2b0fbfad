"""The production entry point: `uvicorn app.main:app`."""

import gc
import logging

from uvicorn.config import STARTUP_FAILURE

from app.context import ServerDependencies
from app.core.settings import Settings, load_settings
from app.factory import create_app
from app.subscriptions.stores import create_purchase_verifiers

# At INFO, httpx would log every request URL, and a store URL contains the purchase token.
logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s")

try:
    app = create_app(load_settings(Settings), ServerDependencies(create_purchase_verifiers()))
except SystemExit as configuration_error:
    logging.critical("%s", configuration_error)
    # uvicorn restarts a worker that exits with any other status, without a limit.
    raise SystemExit(STARTUP_FAILURE) from None

# Garbage collection pauses every open stream, so it skips startup objects and runs less often.
gc.freeze()
gc.set_threshold(20_000)
