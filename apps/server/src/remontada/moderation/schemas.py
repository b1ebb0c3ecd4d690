from typing import Annotated
from uuid import UUID

from remontada.core.schemas import ApiModel
from remontada.core.text import TextRule
from remontada.moderation.models import ReportReason, ReportTarget


class ReportRequest(ApiModel):
    target_type: ReportTarget
    target_id: UUID
    reason: ReportReason
    comment: Annotated[str, TextRule(0, 500, is_multiline=True)] | None = None
