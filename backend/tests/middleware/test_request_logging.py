def test_log_omits_the_query_string(client, capsys):
    client.get("/geocoding/reverse?lat=41.2345&lng=-87.6543")

    log_text = capsys.readouterr().out
    assert "/geocoding/reverse" in log_text
    assert "41.2345" not in log_text
