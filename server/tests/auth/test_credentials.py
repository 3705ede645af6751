from tests.support.workspaces import PASSWORD, ApiClient, get_error


def post_password(client, email, password=PASSWORD):
    return client.post("/auth/password", json={"email": email, "password": password})


def test_unknown_email_is_404(anonymous_client):
    response = anonymous_client.post("/auth/code/request", json={"email": "nobody@none.example"})

    assert get_error(response) == (404, "unknown_email")


def test_deactivated_email_looks_unknown(anonymous_client, workspace):
    user = workspace.get_client("sales").user
    workspace.admin.update(f"/users/{user['id']}", active=False)

    response = post_password(anonymous_client, user["email"])

    assert response.json() == post_password(anonymous_client, "nobody@none.example").json()


def test_unknown_emails_are_limited_per_client_address(anonymous_client, api_url):
    for index in range(30):
        post_password(anonymous_client, f"guess{index}@none.example")

    assert post_password(anonymous_client, "guess@none.example").status_code == 429
    assert post_password(ApiClient(api_url), "guess@none.example").status_code == 404


def test_wrong_password_is_refused(anonymous_client, workspace):
    response = post_password(anonymous_client, workspace.admin.user["email"], "wrong")

    assert get_error(response) == (401, "wrong_password")


def test_user_without_a_password_cannot_use_one(anonymous_client, workspace):
    email = f"code-only@{workspace.domain}"
    workspace.admin.create("/users", email=email, name="Code Only", role="viewer")

    assert get_error(post_password(anonymous_client, email)) == (401, "wrong_password")


def test_ten_wrong_passwords_block_the_right_one(anonymous_client, workspace):
    email = workspace.admin.user["email"]
    for _ in range(10):
        assert post_password(anonymous_client, email, "wrong").status_code == 401

    assert get_error(post_password(anonymous_client, email)) == (429, "too_many_wrong_passwords")


def test_spaces_that_a_keyboard_adds_around_a_password_do_not_matter(anonymous_client, workspace):
    response = post_password(anonymous_client, workspace.admin.user["email"], f" {PASSWORD} ")

    assert response.status_code == 200
