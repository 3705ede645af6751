"""A broker's rename rewrites the search text of its deals, so both writes lock both rows."""

from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.support.polling import wait_until

COUNT_BLOCKED_SESSIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND pg_blocking_pids(pid) <> '{}'
"""


@pytest.fixture
def send_behind_deal_lock(workspace, database_url, owner_connection):
    """Queue PATCH requests in order behind a lock on `deal`, then release it."""

    def wait_for_blocked_sessions(count):
        wait_until(lambda: owner_connection.execute(COUNT_BLOCKED_SESSIONS).fetchone() == (count,))

    def send_requests(deal, bodies_by_path):
        futures = []
        with ThreadPoolExecutor() as pool, psycopg.connect(database_url) as connection:
            connection.execute("SELECT FROM deals WHERE id = %s FOR NO KEY UPDATE", [deal["id"]])
            for path, body in bodies_by_path.items():
                futures.append(pool.submit(workspace.admin.patch, path, json=body))
                wait_for_blocked_sessions(len(futures))
        return [future.result().status_code for future in futures]

    return send_requests


@pytest.mark.parametrize("order", [("deals", "brokers"), ("brokers", "deals")], ids="-".join)
def test_concurrent_renames_of_a_deal_and_its_broker_both_apply(
    workspace, send_behind_deal_lock, order
):
    deal = workspace.create_deal()
    requests = {
        "deals": (f"/deals/{deal['id']}", {"merchantName": "Cedar Cafe"}),
        "brokers": (f"/brokers/{deal['brokerId']}", {"name": "Atlas Partners"}),
    }

    status_codes = send_behind_deal_lock(deal, dict(requests[name] for name in order))

    assert status_codes == [200, 200]
    assert len(workspace.admin.list_items("/deals", search="cedar atlas")) == 1
