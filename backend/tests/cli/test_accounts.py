def run_command(app, *arguments, answer=None):
    return app.test_cli_runner().invoke(args=["accounts", *arguments], input=answer)


def test_granted_role_opens_moderation(app, client, driver):
    run_command(app, "grant-moderator", f" {driver.email.upper()} ")

    assert client.get("/moderation/summary").status_code == 200


def test_revoked_role_closes_moderation(app, client, driver):
    run_command(app, "grant-moderator", driver.email)

    run_command(app, "revoke-moderator", driver.email)

    assert client.get("/moderation/summary").status_code == 403


def test_unknown_email_is_named(app, app_context):
    result = run_command(app, "grant-moderator", "nobody@example.com")

    assert (result.exit_code, "nobody@example.com" in result.output) == (1, True)


def test_account_is_deleted_only_after_confirmation(app, client, driver):
    email = driver.email
    run_command(app, "delete", email, answer="n")
    status_code_after_refusal = client.get("/me").status_code

    run_command(app, "delete", email, answer="y")

    assert (status_code_after_refusal, client.get("/me").status_code) == (200, 401)
