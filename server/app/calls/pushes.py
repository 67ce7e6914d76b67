"""Pushes an incoming call. It has no delivery row: the ringing would end before a retry helps."""

from app.calls.models import Call
from app.integrations.protocols import PushSender
from app.metrics import FAILED_DELIVERIES
from app.notifications.device_tokens import list_device_tokens
from app.notifications.kinds import Channel
from app.runtime import Runtime
from app.texts import load_templates
from app.transaction import Transaction
from app.users.service import get_user


def push_incoming_call(transaction: Transaction, call: Call) -> None:
    sender = transaction.runtime.integrations.push_sender
    if sender is None:
        return
    title = get_user(transaction, call.caller_id).name
    language = get_user(transaction, call.callee_id).language
    body = load_templates(language)["incoming_call"][call.kind]
    for token in list_device_tokens(transaction, call.callee_id):
        transaction.add_background_task(send_call_push, sender, token, title, body)


async def send_call_push(
    _runtime: Runtime, sender: PushSender, token: str, title: str, body: str
) -> None:
    with FAILED_DELIVERIES.labels(Channel.PUSH).count_exceptions():
        await sender.send(token, title, body)
