"""The operator's commands: `python -m app.cli --help`."""

import asyncio
import sys
from collections.abc import Callable
from functools import partial
from typing import TypeVar

import typer
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from app.auth.identifiers import normalize_email_address
from app.auth.service import get_or_create_user
from app.auth.sessions import revoke_user_sessions
from app.config import load_settings
from app.errors import ApiError, NotFoundError
from app.integrations.production import create_production_integrations
from app.languages import Language
from app.runtime import Runtime
from app.search.indexing import register_search_indexing
from app.teachers.models import TeacherProfile, TeacherStatus
from app.transaction import Transaction
from app.users.models import Role, User
from app.users.service import lock_users
from app.wallet.reconciliation import reconcile_ledger

ResultT = TypeVar("ResultT")

# Typer's own tracebacks can print local variables, which hold the database password.
cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def run_operation(operation: Callable[[Transaction], ResultT]) -> ResultT:
    """Run `operation` in one transaction, or exit with one line that names the failure."""
    register_search_indexing()
    settings = load_settings()
    runtime = Runtime(settings, create_production_integrations(settings))
    try:
        return asyncio.run(runtime.run_transaction(operation))
    except ApiError as error:
        sys.exit(error.message)
    except OperationalError as error:
        sys.exit(f"The database at DATABASE_URL is unavailable: {error.orig}")
    finally:
        runtime.engine.dispose()


def grant_admin_role(transaction: Transaction, email: str) -> None:
    user = get_or_create_user(transaction, normalize_email_address(email), Language.ENGLISH)
    user.role = Role.ADMIN


def revoke_admin_role(transaction: Transaction, email: str) -> None:
    statement = select(User.id).filter_by(email=normalize_email_address(email), role=Role.ADMIN)
    user_id = transaction.session.exec(statement).first()
    if user_id is None:
        raise NotFoundError(f"{email=} is not the address of an admin")
    user = lock_users(transaction, user_id)[user_id]
    profile = transaction.session.get(TeacherProfile, user.id)
    is_teacher = profile is not None and profile.status == TeacherStatus.APPROVED
    user.role = Role.TEACHER if is_teacher else Role.LEARNER
    # Signing out also clears the staff data that the app holds.
    revoke_user_sessions(transaction, user.id)


@cli.command()
def create_admin(email: str) -> None:
    """Make EMAIL a staff account, creating it if needed. It signs in with a code like any other."""
    run_operation(partial(grant_admin_role, email=email.strip()))
    typer.echo(f"{email} is an admin.")


@cli.command()
def revoke_admin(email: str) -> None:
    """Make the staff account EMAIL an ordinary one, and sign it out on every device."""
    run_operation(partial(revoke_admin_role, email=email.strip()))
    typer.echo(f"{email} is no longer an admin.")


@cli.command()
def check_ledger() -> None:
    """Print both sides of the ledger equation in satang, and exit with 1 if they differ."""
    reconciliation = run_operation(reconcile_ledger)
    typer.echo(reconciliation.model_dump_json(indent=2))
    if not reconciliation.is_balanced:
        sys.exit("The ledger is not balanced.")


if __name__ == "__main__":
    cli()
