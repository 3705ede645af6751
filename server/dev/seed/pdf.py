"""Draws PDFs that consist of a heading, key figures and a table on each page."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.pagesizes import LETTER
from reportlab.pdfgen.canvas import Canvas

WIDTH, HEIGHT = LETTER
MARGIN = 48
RIGHT = WIDTH - MARGIN
HEADER_COLOR = "#14484F"


@dataclass(frozen=True)
class PdfPage:
    heading: str
    figures: Sequence[tuple[str, str]] = ()
    """Label and value."""
    rows: Sequence[tuple[str, str, str]] = ()
    """Date, description and amount. A page holds 36 with no figures."""


def render_pdf(issuer: str, subject: str, pages: Sequence[PdfPage]) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=LETTER, invariant=True, pageCompression=False)
    canvas.setTitle(subject)
    for page_number, page in enumerate(pages, start=1):
        draw_header(canvas, issuer, subject)
        draw_body(canvas, page)
        canvas.setFont("Helvetica", 9)
        canvas.drawString(MARGIN, 30, "Sample document with invented figures")
        canvas.drawRightString(RIGHT, 30, f"Page {page_number} of {len(pages)}")
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def draw_header(canvas: Canvas, issuer: str, subject: str) -> None:
    canvas.setFillColor(HEADER_COLOR)
    canvas.rect(0, HEIGHT - 84, WIDTH, 84, stroke=0, fill=1)
    canvas.setFillGray(1)
    canvas.setFont("Helvetica-Bold", 22)
    canvas.drawString(MARGIN, HEIGHT - 44, issuer)
    canvas.setFont("Helvetica", 13)
    canvas.drawString(MARGIN, HEIGHT - 66, subject)


def draw_body(canvas: Canvas, page: PdfPage) -> None:
    y = HEIGHT - 124
    canvas.setFillGray(0.1)
    canvas.setStrokeGray(0.85)
    canvas.setFont("Helvetica-Bold", 17)
    canvas.drawString(MARGIN, y, page.heading)
    y -= 10
    canvas.setFont("Helvetica", 14)
    for label, value in page.figures:
        y -= 30
        canvas.drawString(MARGIN, y, label)
        canvas.drawRightString(RIGHT, y, value)
        canvas.line(MARGIN, y - 10, RIGHT, y - 10)
    y -= 16 if page.figures else 0
    canvas.setFont("Helvetica", 11)
    for day, description, amount in page.rows:
        y -= 16
        canvas.drawString(MARGIN, y, day)
        canvas.drawString(MARGIN + 60, y, description)
        canvas.drawRightString(RIGHT, y, amount)
