def test_response_with_personal_data_may_not_be_stored(client, learner):
    response = client.get("/me", headers=learner.headers)

    assert response.headers["Cache-Control"] == "no-store"
