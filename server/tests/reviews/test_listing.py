from tests.factories import create_teacher, insert_booking, update_user
from tests.helpers import START_TIME, read_error, read_json
from tests.reviews.helpers import create_review, get_teacher_reviews, hide_review, list_review_texts
from tests.translation.helpers import add_thai_translation


def test_listed_review_has_its_author_subject_and_date(client, learner, other_learner, teacher):
    review = create_review(client, learner, teacher, stars=4, text="Clear and kind")

    page = read_json(get_teacher_reviews(client, other_learner, teacher))

    assert page["items"] == [
        {
            "id": review["id"],
            "stars": 4,
            "text": "Clear and kind",
            "subject": "piano",
            "createdAt": "2027-02-26T02:00:00Z",
            "author": {"id": learner.id, "name": "Hana", "avatarUrl": None},
            "translation": {
                "id": None,
                "state": "not_needed",
                "text": None,
                "sourceLanguage": None,
            },
            "lessonCount": 1,
        }
    ]


def test_lesson_count_is_of_the_completed_lessons_of_the_pair(
    client, learner, other_learner, teacher
):
    create_review(client, learner, teacher)
    insert_booking(client, learner, teacher, status="completed")
    insert_booking(client, learner, teacher, status="cancelled")
    insert_booking(client, other_learner, teacher, status="completed")
    insert_booking(client, learner, create_teacher(client), status="completed")

    [review] = read_json(get_teacher_reviews(client, learner, teacher))["items"]

    assert review["lessonCount"] == 2


def test_review_is_translated_for_its_reader(client, integrations, learner, other_learner, teacher):
    add_thai_translation(integrations, "มาสาย", "Came late")
    create_review(client, learner, teacher, stars=2, text="มาสาย")
    get_teacher_reviews(client, other_learner, teacher)

    [review] = read_json(get_teacher_reviews(client, other_learner, teacher))["items"]

    assert review["translation"]["text"] == "Came late"


def test_reviews_are_paged_by_twenty_newest_first(client, learner, teacher):
    for index in range(21):
        create_review(client, learner, teacher, text=f"Lesson {index}")

    cursor = read_json(get_teacher_reviews(client, learner, teacher))["nextCursor"]

    assert list_review_texts(client, learner, teacher, cursor=cursor) == ["Lesson 0"]


def test_reviews_of_other_teachers_are_not_listed(client, learner, teacher):
    create_review(client, learner, create_teacher(client))

    assert list_review_texts(client, learner, teacher) == []


def test_hidden_review_is_not_listed(client, admin, learner, teacher):
    create_review(client, learner, teacher, text="Visible")
    review = create_review(client, learner, teacher, text="Hidden")

    hide_review(client, admin, review)

    assert list_review_texts(client, learner, teacher) == ["Visible"]


def test_reviews_of_a_suspended_teacher_are_not_found(client, learner, teacher):
    update_user(client, teacher, suspended_at=START_TIME)

    assert read_error(get_teacher_reviews(client, learner, teacher)) == (404, "not_found")
