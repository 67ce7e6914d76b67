from tests.chat.helpers import list_messages, open_conversation, send_message
from tests.factories import create_teacher
from tests.helpers import wait_for_background_tasks
from tests.translation.helpers import add_thai_translation


def test_english_learner_reads_a_thai_message_translated_and_in_the_original(
    client, integrations, connect_device, learner
):
    teacher = create_teacher(client, language="th")
    conversation_id = open_conversation(client, learner, teacher)
    add_thai_translation(integrations, "เจอกันวันจันทร์ค่ะ", "See you on Monday")

    send_message(connect_device(teacher), conversation_id, "เจอกันวันจันทร์ค่ะ")
    wait_for_background_tasks(client)

    [message] = list_messages(client, learner, conversation_id)
    assert message["translation"]["state"] == "translated"
    assert message["translation"]["text"] == "See you on Monday"
    assert message["text"] == "เจอกันวันจันทร์ค่ะ"
