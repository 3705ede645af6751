from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.workspaces import get_error


@pytest.fixture
def email(workspace):
    return workspace.admin.user["email"]


@pytest.fixture
def request_code(anonymous_client, email):
    return lambda: anonymous_client.post("/auth/code/request", json={"email": email})


@pytest.fixture
def receive_code(request_code, deliver_mail, smtp_sink, email):
    def request_and_read_code():
        assert request_code().status_code == 200
        deliver_mail()
        return smtp_sink.get_mail_to(email)[-1].find_code()

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous_client, email):
    def post_code(code, typed_email=email):
        return anonymous_client.post("/auth/code/verify", json={"email": typed_email, "code": code})

    return post_code


@pytest.fixture
def end_resend_delay(owner_connection, email):
    return lambda: owner_connection.execute(
        "DELETE FROM rate_limit_events WHERE key = %s", [f"code_recently_sent:{email}"]
    )


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_signs_in(receive_code, verify_code, workspace):
    assert verify_code(receive_code()).json()["workspace"]["id"] == workspace.id


def test_case_and_spaces_do_not_matter(receive_code, verify_code, email):
    code = receive_code()

    assert verify_code(f" {code[:3]} {code[3:]} ", f" {email.upper()} ").status_code == 200


def test_code_works_once(receive_code, verify_code):
    code = receive_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (401, "code_expired")


def test_code_expires_after_ten_minutes(receive_code, verify_code, owner_connection, workspace):
    code = receive_code()
    owner_connection.execute(
        "UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'"
        " WHERE workspace_id = %s",
        [workspace.id],
    )

    assert get_error(verify_code(code)) == (401, "code_expired")


def test_new_code_replaces_the_old(receive_code, verify_code, end_resend_delay):
    old_code = receive_code()
    end_resend_delay()
    receive_code()

    assert get_error(verify_code(old_code)) == (401, "wrong_code")


def test_wrong_codes_count_down_the_attempts(receive_code, verify_code):
    wrong_code = get_other_code(receive_code())

    remaining = [verify_code(wrong_code).json()["remainingAttempts"] for _ in range(5)]

    assert remaining == [4, 3, 2, 1, 0]


def test_five_wrong_entries_block_the_right_code(receive_code, verify_code):
    code = receive_code()
    for _ in range(5):
        verify_code(get_other_code(code))

    assert get_error(verify_code(code)) == (401, "code_blocked")


def test_twenty_parallel_wrong_codes_get_five_attempts(receive_code, verify_code):
    wrong_code = get_other_code(receive_code())

    with ThreadPoolExecutor(20) as pool:
        codes = Counter(pool.map(lambda _: verify_code(wrong_code).json()["code"], range(20)))

    assert codes == {"wrong_code": 5, "code_blocked": 15}


def test_second_request_within_thirty_seconds_gets_a_retry_time(request_code):
    request_code()

    response = request_code()

    assert get_error(response) == (429, "code_recently_sent")
    assert 0 < int(response.headers["Retry-After"]) <= 30


def test_eleventh_request_in_an_hour_is_refused(request_code, end_resend_delay):
    for _ in range(10):
        assert request_code().status_code == 200
        end_resend_delay()

    assert get_error(request_code()) == (429, "too_many_codes")


def test_used_code_lifts_the_resend_delay(receive_code, verify_code, request_code):
    verify_code(receive_code())

    assert request_code().status_code == 200


def test_database_keeps_no_copy_of_a_delivered_code(receive_code, owner_connection, workspace):
    code = receive_code()

    stored_values = owner_connection.execute(
        "SELECT code_hash FROM sign_in_codes WHERE workspace_id = %(id)s"
        " UNION ALL SELECT content FROM outbox_messages WHERE workspace_id = %(id)s",
        {"id": workspace.id},
    ).fetchall()

    assert [code.encode() in value for (value,) in stored_values] == [False]


def test_change_of_address_invalidates_the_code(receive_code, verify_code, workspace):
    code = receive_code()
    new_email = f"new@{workspace.domain}"
    workspace.admin.update(f"/users/{workspace.admin.user['id']}", email=new_email)

    assert get_error(verify_code(code, new_email)) == (401, "wrong_code")


@pytest.mark.parametrize("template", ["josé@{}", "ann@münchen.{}"])
def test_code_reaches_an_internationalized_address(workspace, deliver_mail, smtp_sink, template):
    email = template.format(workspace.domain)
    workspace.admin.create("/users", email=email, name="New User", role="sales")

    workspace.admin.post("/auth/code/request", json={"email": email})
    deliver_mail()

    assert smtp_sink.get_mail_to(email)[0].find_code()


def test_unsendable_mail_does_not_block_the_next_code(receive_code, owner_connection, workspace):
    owner_connection.execute(
        "INSERT INTO outbox_messages"
        " (workspace_id, id, recipients, content, attempt_count, next_attempt_at, expires_at)"
        " VALUES (%s, gen_random_uuid(), %s, '', 0, now(), now() + interval '1 minute')",
        [workspace.id, ["line\nbreak@funder.example"]],
    )

    assert receive_code()
