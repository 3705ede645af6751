from fastapi import APIRouter, Request

from dev.smtp_sink import SmtpSink

router = APIRouter()


@router.get("/codes")
async def list_sign_in_codes(request: Request) -> list[dict[str, str]]:
    """List the codes that the SMTP sink received, newest first."""
    sink: SmtpSink = request.app.state.smtp_sink
    return [
        {"email": mail.recipients[0], "code": code}
        for mail in reversed(sink.received)
        if (code := mail.find_code())
    ]
