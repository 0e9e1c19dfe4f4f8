def test_health_reports_each_provider(anonymous_client):
    states = anonymous_client.get("/health").json["providers"]

    assert (states["email"], states["routing"]) == ("configured", "not_configured")
