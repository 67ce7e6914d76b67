"""The routes that end-to-end tests use for arrangement."""

import anyio
from fastapi import APIRouter, Request
from pydantic import ConfigDict
from pydantic.alias_generators import to_snake
from sqlmodel import desc, or_, select

from app.auth.sessions import issue_token
from app.database import generate_id
from app.dependencies import RuntimeDep, TransactionDep
from app.errors import NotFoundError
from app.integrations.protocols import BankTransfer
from app.languages import Language
from app.payments.models import Payment
from app.payments.polling import poll_payments
from app.registry import PERIODIC_JOBS
from app.schemas import ApiModel, Instant
from app.teachers.models import Subject
from app.users.models import Role, User
from dev.fakes import CodeLog
from dev.router import LoginInput
from tests.database import delete_all_rows
from tests.e2e_server.integrations import create_e2e_integrations
from tests.e2e_server.snapshot import restore_seed
from tests.factories import insert_teacher, insert_user

POOL_POLL_INTERVAL_SECONDS = 0.01

router = APIRouter(prefix="/testing", include_in_schema=False)


class ResetInput(ApiModel):
    seed: bool = False


class ClockInput(ApiModel):
    time: Instant


class PayerInput(ApiModel):
    payer_id: str


class FactoryInput(ApiModel):
    """Options of tests/factories.py. Undeclared fields are columns; omitted ones keep defaults."""

    model_config = ConfigDict(extra="allow")

    name: str | None = None
    language: Language | None = None

    def dump_options(self):
        fields = self.model_dump(by_alias=False, exclude_unset=True)
        return {to_snake(name): value for name, value in fields.items()}


class UserInput(FactoryInput):
    role: Role | None = None


class RuleInput(ApiModel):
    weekday: int
    start_min: int
    end_min: int


class TeacherInput(FactoryInput):
    prices: dict[Subject, int] | None = None
    rules: list[RuleInput] | None = None


class UserSession(ApiModel):
    id: str
    name: str
    token: str


class TeacherSession(UserSession):
    subject_ids: dict[Subject, str]


async def wait_for_open_transactions(runtime):
    """A request of the previous test can outlive its page."""
    while runtime.engine.pool.checkedout() > 0:  # noqa: ASYNC110 (the pool has no async event)
        await anyio.sleep(POOL_POLL_INTERVAL_SECONDS)


@router.post("/reset")
async def reset_state(request: Request, runtime: RuntimeDep, body: ResetInput | None = None):
    """Media files stay on the disk until the next start. Without a row, none is served."""
    await wait_for_open_transactions(runtime)
    await runtime.wait_for_background_tasks()
    # In a thread, because a transaction that holds a lock needs the event loop to commit.
    await anyio.to_thread.run_sync(delete_all_rows, runtime.engine)
    if body is not None and body.seed:
        await restore_seed(runtime)
    request.app.state.code_log = CodeLog()
    runtime.integrations = create_e2e_integrations(request.app.state.code_log)


@router.post("/clock")
def set_clock(runtime: RuntimeDep, body: ClockInput):
    runtime.integrations.clock.set_time(body.time)


@router.post("/jobs")
async def run_jobs(runtime: RuntimeDep):
    for job in PERIODIC_JOBS:
        await job.function(runtime)
    await runtime.wait_for_background_tasks()


@router.post("/users", response_model=UserSession)
def create_user(transaction: TransactionDep, body: UserInput):
    return insert_user(transaction, **body.dump_options())


@router.post("/teachers", response_model=TeacherSession)
def create_teacher(transaction: TransactionDep, body: TeacherInput):
    return insert_teacher(transaction, **body.dump_options())


@router.post("/tokens")
def create_token(transaction: TransactionDep, body: LoginInput) -> UserSession:
    user = transaction.session.exec(
        select(User).where(or_(User.email == body.identifier, User.phone == body.identifier))
    ).first()
    if user is None:
        raise NotFoundError(f"identifier={body.identifier!r} has no account")
    return UserSession(id=user.id, name=user.name, token=issue_token(transaction, user.id))


def get_latest_payment(transaction, payer_id):
    statement = select(Payment).where(Payment.payer_id == payer_id).order_by(desc(Payment.id))
    payment = transaction.session.exec(statement).first()
    if payment is None:
        raise NotFoundError(f"{payer_id=} has no payment")
    return payment


@router.post("/payments/confirm")
async def confirm_payment(runtime: RuntimeDep, body: PayerInput):
    """Pay at the bank, then poll it in place of the paused periodic job."""
    payment = await runtime.run_transaction(get_latest_payment, body.payer_id)
    transfer = BankTransfer(generate_id(), payment.amount_satang)
    runtime.integrations.payment_provider.add_transfer(payment.reference, transfer)
    await poll_payments(runtime, {payment.id: payment.reference})


@router.get("/pushes")
def list_pushes(runtime: RuntimeDep):
    return [push._asdict() for push in runtime.integrations.push_sender.messages]
