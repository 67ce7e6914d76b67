import json
import re

from tests.applications.helpers import submit_application
from tests.helpers import read_json


def export_account(client, user):
    return read_json(client.get("/me/export", headers=user.headers))


def find_private_texts(export):
    return set(re.findall(r'"(private[^"]*)"', json.dumps(export)))


def test_export_holds_the_data_of_every_domain(client, learner_with_history):
    export = export_account(client, learner_with_history)

    assert find_private_texts(export) == {
        "private name",
        "private@example.com",
        "private label",
        "private address",
        "private lesson address",
        "private nickname",
        "private request",
        "private reason",
        "private review",
        "private note",
        "private message",
        "private report",
        "private holder",
    }


def test_export_holds_payments_and_wallet_rows(client, learner_with_history):
    export = export_account(client, learner_with_history)

    rows = export["payments"] + export["walletTransactions"]
    assert sorted(row["amountSatang"] for row in rows) == [-10_000, 10_000, 60_000]


def test_export_of_a_teacher_omits_what_the_learner_wrote(client, teacher, learner_with_history):
    export = export_account(client, teacher)
    del export["notifications"]  # They name the learner, as the teacher's inbox does.

    assert find_private_texts(export) == {"private note"}


def test_exported_files_can_be_downloaded(client, learner):
    read_json(submit_application(client, learner))

    files = export_account(client, learner)["files"]

    assert [client.get(file["url"]).status_code for file in files] == [200, 200]
