from collections import namedtuple

from tests.wallet.helpers import get_balance_satang, get_reconciliation

Amounts = namedtuple("Amounts", ["qr", "learner", "teacher", "fee", "escrow"], defaults=[0] * 5)


def get_amounts(client, learner, teacher, *, opening_balance_satang=0):
    """Return the net change of each account, in satang, since the learner's opening balance."""
    learner_satang = get_balance_satang(client, learner)
    teacher_satang = get_balance_satang(client, teacher)
    ledger = get_reconciliation(client)
    assert ledger.is_balanced, ledger
    return Amounts(
        qr=ledger.qr_received_satang - opening_balance_satang,
        learner=learner_satang - opening_balance_satang,
        teacher=teacher_satang,
        fee=ledger.platform_fees_satang,
        escrow=ledger.escrow_satang,
    )
