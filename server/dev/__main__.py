"""The development entry point: `python -m dev`."""

import argparse
import asyncio
import errno
import signal
from contextlib import ExitStack

import psycopg

from dev.accounts import SEEDED_LOGINS
from dev.databases import create_temporary_database, get_dev_database_url, prepare_database
from dev.server import run_dev_server


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser("python -m dev", description="Run the API with its stand-ins.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    return parser.parse_args()


def open_database(stack: ExitStack, *, is_temporary: bool) -> str:
    try:
        if is_temporary:
            return stack.enter_context(create_temporary_database())
        prepare_database(get_dev_database_url())
        return get_dev_database_url()
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Start PostgreSQL or set DATABASE_URL. {reason}") from None


async def serve_until_signal(arguments: argparse.Namespace) -> None:
    # Installed first, so that no signal interrupts the creation or removal of the database.
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)

    with ExitStack() as stack:
        database_url = open_database(stack, is_temporary=arguments.temporary_database)
        async with run_dev_server(database_url, arguments.host, arguments.port) as api_url:
            for login in SEEDED_LOGINS:
                print(f"Test login ({login.entitlement}): {login.email}, password {login.password}")
            print(f"API listening on {api_url}", flush=True)
            await stop_event.wait()


def main() -> None:
    arguments = parse_arguments()
    try:
        asyncio.run(serve_until_signal(arguments))
    except OSError as error:
        if error.errno == errno.EADDRINUSE:
            raise SystemExit(f"Port {arguments.port} is in use by another process.") from None
        raise


if __name__ == "__main__":
    main()
