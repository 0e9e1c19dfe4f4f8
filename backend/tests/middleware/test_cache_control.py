def test_account_data_is_not_cacheable(client):
    assert client.get("/me").headers["Cache-Control"] == "no-store"
