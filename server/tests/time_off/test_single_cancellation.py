from tests.agenda.helpers import create_cash_lesson, list_week_days
from tests.availability.helpers import build_window
from tests.bookings.helpers import post_booking_action
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import read_json
from tests.slots.helpers import list_slot_times


def cancel_and_block(client, user, booking):
    fields = {"expectedRefundSatang": 0, "blockTime": True}
    read_json(post_booking_action(client, user, booking, "cancel", **fields))


def test_teacher_keeps_a_cancelled_time_off_sale(client, learner, teacher):
    cancel_and_block(client, teacher, create_cash_lesson(client, learner, teacher))

    assert list_slot_times(client, learner, teacher)[0] == "11:00"


def test_learner_cannot_block_the_time(client, learner, teacher):
    cancel_and_block(client, learner, create_cash_lesson(client, learner, teacher))

    assert list_slot_times(client, learner, teacher)[0] == "10:00"


def test_lesson_across_midnight_is_blocked_on_both_days(client, learner):
    teacher = create_teacher(client, rules=ALL_HOURS)
    booking = create_cash_lesson(client, learner, teacher, "2027-03-01 23:30")

    cancel_and_block(client, teacher, booking)

    monday, tuesday, *_ = list_week_days(client, teacher)
    assert monday["blockedWindows"] == [build_window("23:30", "24:00")]
    assert tuesday["blockedWindows"] == [build_window("00:00", "00:30")]
