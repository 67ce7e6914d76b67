from tests.bookings.helpers import create_accepted_booking
from tests.slots.helpers import list_slot_times


def test_accepted_lesson_and_its_buffer_leave_the_calendar(client, learner, other_learner, teacher):
    create_accepted_booking(client, learner, teacher, "2027-03-01 10:00")

    free_times = list_slot_times(client, other_learner, teacher, "2027-03-01")

    assert free_times == ["11:30", "12:00", "12:30", "13:00"]
