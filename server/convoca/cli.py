"""Commands for the server's operator."""

import argparse
import asyncio
import sys
from email.utils import parseaddr
from pathlib import Path
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import select

from convoca.adapters.ballot_key_store import DiskBallotKeyStore
from convoca.core.database import commit_transaction
from convoca.core.errors import ApiError
from convoca.core.settings import (
    BallotKeySettings,
    DatabaseSettings,
    ListenSettings,
    ProductionSettings,
    SmtpSettings,
    StorageSettings,
    exit_on_invalid_settings,
)
from convoca.core.text import normalize_email
from convoca.models.users import User
from convoca.operations.backup import create_backup
from convoca.operations.checks import run_checks
from convoca.operations.errors import CommandError
from convoca.operations.postgresql import open_session
from convoca.operations.restore import restore_backup
from convoca.polls.service import cancel_poll_as_operator
from convoca.privacy.deletion import request_deletion


async def check_installation(arguments: argparse.Namespace) -> None:
    exit_on_invalid_settings(ListenSettings, ProductionSettings, SmtpSettings)
    smtp_settings = SmtpSettings()
    _, recipient = parseaddr(arguments.email or smtp_settings.from_address)
    try:
        validate_email(recipient, check_deliverability=False)
    except EmailNotValidError as error:
        raise CommandError(f"--email {recipient}: {error}") from error
    await run_checks(ProductionSettings(), smtp_settings, recipient=recipient)


async def back_up_installation(arguments: argparse.Namespace) -> None:
    exit_on_invalid_settings(StorageSettings)
    archive_path = await create_backup(
        StorageSettings(),
        output_directory=arguments.output_directory,
        key_mirror_directory=arguments.key_mirror,
    )
    print(archive_path)


async def restore_installation(arguments: argparse.Namespace) -> None:
    exit_on_invalid_settings(StorageSettings)
    await restore_backup(
        StorageSettings(), archive_path=arguments.archive, key_mirror_directory=arguments.key_mirror
    )
    print("Restored. Next, run `alembic upgrade head` and `python -m convoca.cli check`.")


async def cancel_poll(arguments: argparse.Namespace) -> None:
    exit_on_invalid_settings(DatabaseSettings, BallotKeySettings)
    key_store = DiskBallotKeyStore(BallotKeySettings().ballot_key_directory)
    async with open_session(DatabaseSettings()) as session:
        await cancel_poll_as_operator(session, key_store=key_store, poll_id=arguments.poll_id)
        await commit_transaction(session)
    print(f"Cancelled poll_id={arguments.poll_id}")


async def delete_account(arguments: argparse.Namespace) -> None:
    exit_on_invalid_settings(DatabaseSettings)
    async with open_session(DatabaseSettings()) as session:
        user = await session.scalar(select(User).filter_by(email=arguments.email))
        if user is None:
            raise CommandError(f"no account has email={arguments.email}")
        await request_deletion(session, user=user, successor_ids={})
        await commit_transaction(session)
    print(f"Deleted the account with email={arguments.email}")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m convoca.cli", description=__doc__)
    commands = parser.add_subparsers(required=True)

    check_parser = commands.add_parser(
        "check", help="test the settings, database, directories, e-mail and push gateway"
    )
    check_parser.add_argument("--email", help="recipient of the test e-mail (default: its sender)")
    check_parser.set_defaults(run_command=check_installation)

    backup_parser = commands.add_parser("backup", help="archive the database and the files")
    backup_parser.add_argument("output_directory", type=Path)
    backup_parser.set_defaults(run_command=back_up_installation)

    restore_parser = commands.add_parser("restore", help="restore a backup into an empty database")
    restore_parser.add_argument("archive", type=Path)
    restore_parser.set_defaults(run_command=restore_installation)

    for command_parser in (backup_parser, restore_parser):
        command_parser.add_argument(
            "--key-mirror",
            type=Path,
            required=True,
            metavar="DIRECTORY",
            help="holds the keys of open anonymous polls; must never be archived",
        )

    cancel_parser = commands.add_parser(
        "cancel-poll", help="cancel a poll that cannot be counted, such as one whose key is lost"
    )
    cancel_parser.add_argument("poll_id", type=UUID)
    cancel_parser.set_defaults(run_command=cancel_poll)

    delete_parser = commands.add_parser(
        "delete-account", help="delete the account of someone who asks for it without the app"
    )
    delete_parser.add_argument("email", type=normalize_email)
    delete_parser.set_defaults(run_command=delete_account)
    return parser


def main(argv: list[str]) -> None:
    arguments = build_parser().parse_args(argv)
    try:
        asyncio.run(arguments.run_command(arguments))
    except ApiError as error:
        sys.exit(f"{error.code}: {error.detail}")
    except (CommandError, OSError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main(sys.argv[1:])
