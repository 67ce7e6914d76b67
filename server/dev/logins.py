"""The seeded accounts that the app's development screen signs in to with one tap."""

LEARNER_LOGIN = "learner@example.com"
TEACHER_LOGIN = "teacher@example.com"
ADMIN_LOGIN = "admin@example.com"
TEST_LOGINS = [LEARNER_LOGIN, TEACHER_LOGIN, ADMIN_LOGIN]
