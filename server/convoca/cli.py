"""Commands for the server's operator."""

import argparse
import asyncio
import sys
from uuid import UUID

from convoca.adapters.ballot_key_store import DiskBallotKeyStore
from convoca.core.database import commit_transaction, create_engine, create_session_factory
from convoca.core.errors import ApiError
from convoca.core.settings import BallotKeySettings, DatabaseSettings, exit_on_invalid_settings
from convoca.polls.service import cancel_poll_as_operator


async def cancel_poll(arguments: argparse.Namespace) -> None:
    exit_on_invalid_settings(DatabaseSettings, BallotKeySettings)
    key_store = DiskBallotKeyStore(BallotKeySettings().ballot_key_directory)
    engine = create_engine(DatabaseSettings())
    try:
        async with create_session_factory(engine)() as session:
            await cancel_poll_as_operator(session, key_store=key_store, poll_id=arguments.poll_id)
            await commit_transaction(session)
    finally:
        await engine.dispose()
    print(f"Cancelled poll_id={arguments.poll_id}")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m convoca.cli", description=__doc__)
    commands = parser.add_subparsers(required=True)

    cancel_parser = commands.add_parser(
        "cancel-poll", help="cancel a poll that cannot be counted, such as one whose key is lost"
    )
    cancel_parser.add_argument("poll_id", type=UUID)
    cancel_parser.set_defaults(run_command=cancel_poll)
    return parser


def main(argv: list[str]) -> None:
    arguments = build_parser().parse_args(argv)
    try:
        asyncio.run(arguments.run_command(arguments))
    except ApiError as error:
        sys.exit(f"{error.code}: {error.detail}")


if __name__ == "__main__":
    main(sys.argv[1:])
