from fastapi import APIRouter
from sqlalchemy import select

from tranche.auth.sessions import create_sign_in
from tranche.core.dependencies import AppResources
from tranche.core.errors import ConflictError, NotFoundError
from tranche.core.permissions import ROLES_BY_PERMISSION, Permission
from tranche.core.schemas import Email, RequestModel, ResponseModel
from tranche.deals.models import Deal
from tranche.funding.models import Payment, PaymentStatus
from tranche.funding.payment_changes import update_payment
from tranche.funding.schemas import PaymentUpdate, ReturnCodeText
from tranche.workspaces.models import User

router = APIRouter()


class PaymentReturnRequest(RequestModel):
    email: Email
    """The user who should be notified."""
    return_code: ReturnCodeText = "R01"


class ReturnedPayment(ResponseModel):
    merchant_name: str


@router.post("/payment-returns")
async def return_payment(resources: AppResources, body: PaymentReturnRequest) -> ReturnedPayment:
    """Return the latest debit, as a colleague would on the web. An actor is never notified."""
    async with resources.database.begin_as_owner() as session:
        colleague = await session.scalar(
            select(User).where(
                User.workspace_id.in_(select(User.workspace_id).where(User.email == body.email)),
                User.email != body.email,
                User.active,
                User.role.in_(ROLES_BY_PERMISSION[Permission.ACCESS_FUNDING]),
            )
        )
        if colleague is None:
            raise NotFoundError("colleague with funding access", f"email {body.email}")
        sign_in = await create_sign_in(session, colleague)

    async with resources.database.begin_request(sign_in.id) as context:
        payment = await context.session.scalar(
            select(Payment)
            .where(Payment.status.in_([PaymentStatus.PENDING, PaymentStatus.CLEARED]))
            .order_by(Payment.due_date.desc(), Payment.id)
            .limit(1)
        )
        if payment is None:
            raise ConflictError("no_payment", "The workspace has no pending or cleared payment.")
        result = PaymentUpdate(status=PaymentStatus.RETURNED, return_code=body.return_code)
        await update_payment(context, payment.id, result)
        return ReturnedPayment.model_validate(await context.get_record(Deal, payment.deal_id))
