from uuid import UUID, uuid4

from tests.support.workspaces import run_with_database
from tranche.notifications.models import NotificationType, TargetType
from tranche.notifications.service import create_notifications


def notify_users(database_url, workspace, clients, **fields):
    """Create one notification for the user of each client, as the worker does."""
    arguments = {
        "notification_type": NotificationType.STATUS_CHANGE,
        "title": "Marlowe Street Bakery was approved",
        "target_type": TargetType.DEAL,
        "target_id": uuid4(),
        "recipient_ids": [UUID(client.user["id"]) for client in clients],
        **fields,
    }

    async def store_notifications(database):
        async with database.begin_in_workspace(UUID(workspace.id)) as session:
            await create_notifications(session, UUID(workspace.id), **arguments)

    run_with_database(database_url, store_notifications)


def build_ach_return_fields():
    return {
        "notification_type": NotificationType.ACH_RETURN,
        "target_type": TargetType.PAYMENT,
        "deal_id": uuid4(),
    }
